import type { CsvRecord, CsvTable } from '../csv/csvTable';
import { PAINT_COLUMN_NAMES } from '../csv/paintCells';

/** In the column order of the inventory CSV. */
export const EXPORTED_FIELDS = [
  'name',
  'brand',
  'range',
  'code',
  'swatchHex',
  'paintType',
  'finish',
  'status',
  'quantity',
  'notes',
] as const;

/** Columns of check marks, in which a blank cell means no. */
const CHECKLIST_FIELDS = ['isOwned', 'isLow', 'isEmpty', 'isWishlisted'] as const;

export const INVENTORY_FIELDS = [...EXPORTED_FIELDS, ...CHECKLIST_FIELDS] as const;

export type InventoryField = (typeof INVENTORY_FIELDS)[number];

export const COLUMN_NAMES: Record<InventoryField, string> = {
  ...PAINT_COLUMN_NAMES,
  status: 'Status',
  quantity: 'Quantity',
  notes: 'Notes',
  isOwned: 'Owned',
  isLow: 'Low',
  isEmpty: 'Empty',
  isWishlisted: 'Wishlist',
};

/** How a table is read as bottles. */
export interface InventoryLayout {
  hasHeader: boolean;
  /** The field that each column holds, or null for a column that is ignored. */
  fields: (InventoryField | null)[];
}

const SAMPLE_RECORD_COUNT = 200;

export function getDataRecords(
  table: CsvTable,
  { hasHeader }: Pick<InventoryLayout, 'hasHeader'>,
): CsvRecord[] {
  return hasHeader ? table.records.slice(1) : table.records;
}

/** The first non-empty values of a column. */
export function sampleColumn(records: readonly CsvRecord[], columnIndex: number): string[] {
  const values: string[] = [];
  for (const { cells } of records) {
    const value = cells[columnIndex];
    if (value) {
      values.push(value);
    }
    if (values.length === SAMPLE_RECORD_COUNT) {
      break;
    }
  }
  return values;
}

export function isTrueForMost(
  values: readonly string[],
  predicate: (value: string) => boolean,
): boolean {
  return values.filter(predicate).length > values.length / 2;
}

/** A table with every exported column describes its bottles fully, so nothing is inferred. */
export function isCompleteLayout({ fields }: InventoryLayout): boolean {
  return EXPORTED_FIELDS.every(field => fields.includes(field));
}

/** Gives `field` to one column, and takes it from the column that had it. */
export function assignColumn(
  layout: InventoryLayout,
  columnIndex: number,
  field: InventoryField | null,
): InventoryLayout {
  const fields = layout.fields.map(current => (current === field ? null : current));
  fields[columnIndex] = field;
  return { ...layout, fields };
}
