import type { PaintType } from '../../domain/bottle';
import { isCatalogBrand, normalizeBrandName } from '../../domain/catalog/brands';
import { derivePaintTraits } from '../../domain/catalog/paintTraits';
import { UserFacingError } from '../../domain/errors';
import { getComparisonKey } from '../../domain/imports/comparisonKey';
import type { ImportProblem, ImportRow } from '../../domain/imports/importRow';
import { notesSchema } from '../../domain/validation';
import { type Cell, isPlaceholder, readKeyword, readPaintLabel, readText } from '../csv/cellValues';
import { type CsvRecord, assertNoExtraCells } from '../csv/csvTable';
import { FINISH_KEYWORDS, PAINT_TYPE_KEYWORDS } from '../csv/keywords';
import {
  COLUMN_NAMES,
  type InventoryField,
  type InventoryLayout,
  isCompleteLayout,
} from './inventoryLayout';
import { readStock } from './stockCells';

const TOTAL_LABEL_PATTERN = /^((grand |sub)?totals?( paints| bottles| pots)?|sum):?$/i;

function assertNotTotalRow({ cells }: CsvRecord): void {
  if (
    cells.some(cell => TOTAL_LABEL_PATTERN.test(cell)) &&
    cells.filter(cell => /\p{L}/u.test(cell)).length === 1
  ) {
    throw new UserFacingError('This is a row of totals, not a paint.');
  }
}

function assertNotBrandHeading({ cells }: CsvRecord): void {
  const [value, ...otherValues] = cells.filter(Boolean);
  if (value && otherValues.length === 0 && isCatalogBrand(value)) {
    throw new UserFacingError('This is a brand heading, not a paint.');
  }
}

/** A spreadsheet that expects another delimiter can save a whole row as its first cell. */
function assertNotTruncated({ cells }: CsvRecord, layout: InventoryLayout): void {
  const missingFields = layout.fields.slice(cells.length);
  if (
    missingFields.some(field => field !== null && field !== 'notes') &&
    isCompleteLayout(layout)
  ) {
    throw new UserFacingError(
      'This row has fewer cells than there are columns. Give each value its own cell.',
    );
  }
}

/** A painter's own word for a type, such as Shade or Speedpaint, is interpreted like a range. */
function readPaintType({ text }: Cell, name: string): PaintType {
  return (
    PAINT_TYPE_KEYWORDS.get(getComparisonKey(text)) ??
    derivePaintTraits({ brand: '', range: text, name }).paintType
  );
}

function readRow(record: CsvRecord, layout: InventoryLayout): ImportRow {
  const { fields } = layout;
  assertNoExtraCells(record, fields.length);
  assertNotTruncated(record, layout);
  assertNotTotalRow(record);
  assertNotBrandHeading(record);
  const getCell = (field: InventoryField): Cell => ({
    columnName: COLUMN_NAMES[field],
    text: record.cells[fields.indexOf(field)] ?? '',
  });
  const hasValue = (field: InventoryField) => !isPlaceholder(getCell(field).text);

  const label = readPaintLabel(getCell);
  const paintType = hasValue('paintType') ? readPaintType(getCell('paintType'), label.name) : null;
  const finish = hasValue('finish') ? readKeyword(getCell('finish'), FINISH_KEYWORDS) : null;
  const traits =
    paintType && finish
      ? { paintType, finish }
      : derivePaintTraits({ ...label, brand: normalizeBrandName(label.brand) });
  return {
    line: record.line,
    statedTraits: { paintType, finish },
    fields: {
      ...label,
      paintType: paintType ?? traits.paintType,
      finish: finish ?? (paintType === 'metallic' ? 'metallic' : traits.finish),
      ...readStock({
        quantity: getCell('quantity'),
        status: getCell('status'),
        isOwned: fields.includes('isOwned') ? getCell('isOwned') : null,
        isLow: getCell('isLow'),
        isEmpty: getCell('isEmpty'),
        isWishlisted: getCell('isWishlisted'),
      }),
      notes: readText(getCell('notes'), notesSchema),
    },
  };
}

/** Returns the record's bottle, or the reason why it cannot be read. */
export function readInventoryRecord(
  record: CsvRecord,
  layout: InventoryLayout,
): ImportRow | ImportProblem {
  try {
    return readRow(record, layout);
  } catch (error) {
    if (error instanceof UserFacingError) {
      return { line: record.line, message: error.message };
    }
    throw error;
  }
}
