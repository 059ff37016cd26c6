import type { BottleFields } from '../domain/bottle';
import { UserFacingError, getUserFacingMessage } from '../domain/errors';
import { partitionResults } from '../domain/imports/importRow';
import { type CsvTable, parseCsvTable } from './csv/csvTable';
import { MAX_CSV_BYTES, TOO_LARGE_MESSAGE, decodeCsv } from './csv/decodeCsv';
import {
  detectLayoutFromHeader,
  detectLayoutFromValues,
  findLayoutProblem,
  scoreInventoryHeader,
  scoreListHeader,
} from './inventory/detectLayout';
import { type InventoryLayout, getDataRecords } from './inventory/inventoryLayout';
import { readInventoryRecord } from './inventory/readInventoryRecord';

export interface InventoryDocument {
  table: CsvTable;
  /** Detected. The painter may read the table with another. */
  layout: InventoryLayout;
}

interface InventoryContent {
  rows: BottleFields[];
  /** `line` is null when the whole file is refused. */
  problems: { line: number | null; message: string }[];
}

/** A bullet, a number or a checkbox, or two of them as in "- [x] ". */
const LIST_MARKER_PATTERN = /^ *(([-*•☐☑]|\d+[.)]|\[[ xX]\]) +){1,2}/gm;
/** "2x Nuln Oil" or "Nuln Oil x2". A capital X is left alone: X2 is a Tamiya code. */
const COUNTED_NAME_PATTERN = /^(?:(\d+) ?[x×] )?(.*?)(?: [x×] ?(\d+))?$/s;

/** Throws a UserFacingError if the file is not a table. Does not read its rows. */
export function parseInventoryFile(bytes: Uint8Array): InventoryDocument {
  const table = parseCsvTable(decodeCsv(bytes), scoreInventoryHeader);
  if (table.hasHeader && table.records.length === 1) {
    throw new UserFacingError('This file has a header but no paints. Add a row for each paint.');
  }
  return { table, layout: detectLayoutFromHeader(table) };
}

/** Moves the counts of a one-column list into a second column. */
function splitCounts(table: CsvTable): CsvTable {
  const records = table.records.map(({ line, cells }) => {
    const [, prefixCount, name = '', suffixCount] =
      COUNTED_NAME_PATTERN.exec(cells.filter(Boolean).join(', ')) ?? [];
    return { line, cells: [name, prefixCount ?? suffixCount ?? ''] };
  });
  return { ...table, records, columnCount: 2 };
}

/** Like `parseInventoryFile`, for pasted text, which may have list markers and needs no header. */
export function parseInventoryList(text: string): InventoryDocument {
  if (text.length > MAX_CSV_BYTES) {
    throw new UserFacingError(TOO_LARGE_MESSAGE);
  }
  const table = parseCsvTable(text.replace(LIST_MARKER_PATTERN, ''), scoreListHeader);
  if (table.hasHeader) {
    return { table, layout: detectLayoutFromHeader(table) };
  }
  return table.columnCount === 1
    ? { table: splitCounts(table), layout: { hasHeader: false, fields: ['name', 'quantity'] } }
    : { table, layout: detectLayoutFromValues(table) };
}

/** Reads a whole file with its detected layout, without the catalog. Never throws. */
export function readInventory(bytes: Uint8Array): InventoryContent {
  try {
    const { table, layout } = parseInventoryFile(bytes);
    const layoutProblem = findLayoutProblem(table, layout);
    if (layoutProblem) {
      return { rows: [], problems: [{ line: null, message: layoutProblem }] };
    }
    const { rows, problems } = partitionResults(
      getDataRecords(table, layout).map(record => readInventoryRecord(record, layout)),
    );
    return { rows: rows.map(row => row.fields), problems };
  } catch (error) {
    const message = getUserFacingMessage(error, 'Couldn’t read this file.');
    return { rows: [], problems: [{ line: null, message }] };
  }
}
