import { isCatalogBrand } from '../../domain/catalog/brands';
import { getComparisonKey } from '../../domain/imports/comparisonKey';
import type { CsvTable } from '../csv/csvTable';
import { HEADER_RULES, hasCodeValues, hasHexValues, hasQuantityValues } from './headerRules';
import {
  type InventoryField,
  type InventoryLayout,
  getDataRecords,
  isCompleteLayout,
  isTrueForMost,
  sampleColumn,
} from './inventoryLayout';

interface Column {
  headerKey: string;
  values: string[];
}

interface ColumnRule {
  field: InventoryField;
  acceptsColumn: (column: Column) => boolean;
}

const MAX_COLUMN_NAME_LENGTH = 60;
const LIST_HEADER_PATTERN = /^(name|paints?|paintname)$/;
const NUMBER_SUFFIX_PATTERN = /(#|\bno\.)$/i;

const hasLetter = (value: string) => /\p{L}/u.test(value);

/** Drops a remark in parentheses, as in "Quantity (bottles)". "Item #" is "Item number". */
function getHeaderKey(cell: string): string {
  const columnName = cell
    .slice(0, MAX_COLUMN_NAME_LENGTH)
    .replace(/\(.*\)/, '')
    .trim();
  return getComparisonKey(columnName.replace(NUMBER_SUFFIX_PATTERN, 'number'));
}

const RULES_WITH_HEADER = HEADER_RULES.map<ColumnRule>(({ field, pattern, acceptsValues }) => ({
  field,
  acceptsColumn: ({ headerKey, values }) =>
    pattern.test(headerKey) && (acceptsValues?.(values) ?? true),
}));

const RULES_WITHOUT_HEADER: readonly ColumnRule[] = [
  { field: 'brand', acceptsColumn: ({ values }) => isTrueForMost(values, isCatalogBrand) },
  { field: 'swatchHex', acceptsColumn: ({ values }) => hasHexValues(values) },
  { field: 'code', acceptsColumn: ({ values }) => hasCodeValues(values) },
  { field: 'quantity', acceptsColumn: ({ values }) => hasQuantityValues(values) },
  { field: 'name', acceptsColumn: ({ values }) => values.some(hasLetter) },
  { field: 'range', acceptsColumn: ({ values }) => values.some(hasLetter) },
];

function applyRules(columns: Column[], rules: readonly ColumnRule[]): Map<Column, InventoryField> {
  const fieldsByColumn = new Map<Column, InventoryField>();
  for (const { field, acceptsColumn } of rules) {
    const column = columns.find(item => !fieldsByColumn.has(item) && acceptsColumn(item));
    if (column && ![...fieldsByColumn.values()].includes(field)) {
      fieldsByColumn.set(column, field);
    }
  }
  return fieldsByColumn;
}

export function scoreInventoryHeader(cells: readonly string[]): number {
  const keys = cells.filter(Boolean).map(getHeaderKey);
  return keys.filter(key => HEADER_RULES.some(({ pattern }) => pattern.test(key))).length;
}

/** Pasted text rarely has a header, so a lone word such as "Notes" is not taken for one. */
export function scoreListHeader(cells: readonly string[]): number {
  const score = scoreInventoryHeader(cells);
  return score > 1 || LIST_HEADER_PATTERN.test(getHeaderKey(cells[0] ?? '')) ? score : 0;
}

/** Maps columns by the names in the first record, each moved `headerOffset` columns right. */
export function detectLayoutFromHeader(table: CsvTable, headerOffset = 0): InventoryLayout {
  const [header, ...records] = table.records;
  const columns = Array.from({ length: table.columnCount }, (_, index) => {
    const headerKey = getHeaderKey(header?.cells[index - headerOffset] ?? '');
    return { headerKey, values: headerKey ? sampleColumn(records, index) : [] };
  });
  const fieldsByColumn = applyRules(columns, RULES_WITH_HEADER);
  return { hasHeader: true, fields: columns.map(column => fieldsByColumn.get(column) ?? null) };
}

/** Maps the columns of a table without a header. The most varied text column is the name. */
export function detectLayoutFromValues(table: CsvTable): InventoryLayout {
  const columns = Array.from({ length: table.columnCount }, (_, index) => ({
    headerKey: '',
    values: sampleColumn(table.records, index),
  }));
  const countDistinctValues = ({ values }: Column) => new Set(values).size;
  const fieldsByColumn = applyRules(
    [...columns].sort((first, second) => countDistinctValues(second) - countDistinctValues(first)),
    RULES_WITHOUT_HEADER,
  );
  return { hasHeader: false, fields: columns.map(column => fieldsByColumn.get(column) ?? null) };
}

/** Returns what looks wrong with `layout`, in words for the painter, or null. */
export function findLayoutProblem(table: CsvTable, layout: InventoryLayout): string | null {
  if (!layout.fields.includes('name')) {
    return 'There is no name column. Put “Name” above the paint names, or choose the column that holds them.';
  }
  if (isCompleteLayout(layout)) {
    return null;
  }
  const records = getDataRecords(table, layout);
  const names = sampleColumn(records, layout.fields.indexOf('name'));
  const brands = sampleColumn(records, layout.fields.indexOf('brand'));
  const describeShift = (finding: string) =>
    `${finding}, so the header may be shifted against the rows. Check which column holds what.`;

  if (isTrueForMost(names, isCatalogBrand)) {
    return describeShift(`The name column holds brands such as “${names.find(isCatalogBrand)}”`);
  }
  if (names.length > 0 && !names.some(hasLetter)) {
    return describeShift('The name column holds only numbers or symbols');
  }
  if (brands.length > 0 && !brands.some(hasLetter)) {
    return describeShift('The brand column holds only numbers or symbols');
  }
  return null;
}

/** The layout for rows that start with an unlabeled column, if it looks right. */
export function findShiftedLayout(table: CsvTable): InventoryLayout | null {
  const layout = detectLayoutFromHeader(table, 1);
  const names = sampleColumn(getDataRecords(table, layout), layout.fields.indexOf('name'));
  return names.length > 0 && findLayoutProblem(table, layout) === null ? layout : null;
}
