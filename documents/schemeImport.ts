import { UserFacingError } from '../domain/errors';
import { getComparisonKey } from '../domain/imports/comparisonKey';
import type { SharedScheme } from '../domain/imports/sharedScheme';
import { MAX_MIX_ROW_COUNT } from '../domain/recipe';
import { validateLayerCount } from '../domain/scheme';
import { createIntegerSchema, nameSchema, notesSchema } from '../domain/validation';
import { readNumber, readText } from './csv/cellValues';
import { type CsvRecord, assertNoExtraCells, parseCsvTable } from './csv/csvTable';
import { decodeCsv } from './csv/decodeCsv';
import { type MixColumnGroups, createMixColumnGroups } from './csv/recipeCells';
import { type CellGetter, hasMixConflict, readLayerRecord } from './scheme/readLayerRecord';

const REEXPORT_REMEDY = 'Ask for a fresh Layer CSV.';
/** Column names that only the ordered-layer CSV has. */
const SIGNATURE_PATTERN = /^(scheme|mix|paint1name|paint1parts)$/;
const positionSchema = createIntegerSchema(1, 9999);

function scoreSchemeHeader(cells: readonly string[]): number {
  const score = cells.filter(cell => SIGNATURE_PATTERN.test(getComparisonKey(cell))).length;
  return score > 1 ? score : 0;
}

function detectMixColumnGroups(headerKeys: readonly string[]): MixColumnGroups {
  const countGroups = (noun: string) => {
    const pattern = new RegExp(`^${noun}(\\d+)`);
    const count = Math.max(0, ...headerKeys.map(key => Number(pattern.exec(key)?.[1] ?? 0)));
    if (count > MAX_MIX_ROW_COUNT) {
      throw new UserFacingError(`A layer holds at most ${MAX_MIX_ROW_COUNT} ${noun}s.`);
    }
    return count;
  };
  return createMixColumnGroups(countGroups('paint'), countGroups('additive'));
}

function createCellGetter(headerKeys: readonly string[], { cells }: CsvRecord): CellGetter {
  return columnName => {
    const index = headerKeys.indexOf(getComparisonKey(columnName));
    const text = cells[index];
    if (text === undefined) {
      const cause = index < 0 ? 'The file has no' : 'The row ends before its';
      throw new UserFacingError(`${cause} “${columnName}” column. ${REEXPORT_REMEDY}`);
    }
    return { columnName, text };
  };
}

function readRow(record: CsvRecord, headerKeys: readonly string[], groups: MixColumnGroups) {
  const getCell = createCellGetter(headerKeys, record);
  try {
    assertNoExtraCells(record, headerKeys.length);
    const position = readNumber(getCell('Position'), positionSchema);
    const recipe = readLayerRecord(getCell, groups);
    return {
      line: record.line,
      position,
      recipe,
      hasMixConflict: headerKeys.includes('mix') && hasMixConflict(getCell, recipe),
      description: readText(getCell('Scheme description'), notesSchema),
      schemeName: readText(getCell('Scheme'), nameSchema),
    };
  } catch (error) {
    throw error instanceof UserFacingError
      ? new UserFacingError(`Line ${record.line}: ${error.message}`)
      : error;
  }
}

type Row = ReturnType<typeof readRow>;

/** `rows` must be sorted by position. */
function assertOneOrderedScheme(rows: readonly Row[]): void {
  rows.forEach((row, index) => {
    const next = rows[index + 1];
    if (next && next.schemeName !== row.schemeName) {
      throw new UserFacingError(
        `Lines ${row.line} and ${next.line} name different schemes. Keep one scheme in a file.`,
      );
    }
    if (next?.position === row.position) {
      throw new UserFacingError(
        `Lines ${row.line} and ${next.line} both have position ${row.position}. Give each layer its own.`,
      );
    }
  });
}

/** Reads an ordered-layer CSV whole, or throws a UserFacingError: part of a recipe is a wrong one. */
export function readScheme(bytes: Uint8Array): SharedScheme {
  const table = parseCsvTable(decodeCsv(bytes), scoreSchemeHeader);
  const [header, ...records] = table.records;
  if (!header || !table.hasHeader) {
    throw new UserFacingError(
      'This is not a Layer CSV. Ask your friend to open the scheme in Ferrule and choose Export, then Layer CSV.',
    );
  }
  validateLayerCount(records.length);
  const headerKeys = header.cells.map(getComparisonKey);
  const groups = detectMixColumnGroups(headerKeys);
  const rows = records
    .map(record => readRow(record, headerKeys, groups))
    .sort((first, second) => first.position - second.position);
  if (!rows[0]) {
    throw new UserFacingError(`This file has no layers. ${REEXPORT_REMEDY}`);
  }
  assertOneOrderedScheme(rows);
  return {
    name: rows[0].schemeName,
    description: rows.find(row => row.description)?.description ?? '',
    recipes: rows.map(row => row.recipe),
    mixConflictLines: rows.filter(row => row.hasMixConflict).map(row => row.line),
  };
}
