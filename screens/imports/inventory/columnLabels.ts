import { COLUMN_NAMES } from '../../../documents/inventory/inventoryLayout';
import type { InventoryDocument } from '../../../documents/inventoryImport';
import { haveEqualKeys } from '../../../domain/imports/comparisonKey';
import { joinDetails } from '../../../domain/text';

export function getColumnLabel({ table, layout }: InventoryDocument, columnIndex: number): string {
  const headerCell = layout.hasHeader ? table.records[0]?.cells[columnIndex] : undefined;
  return headerCell || `Column ${columnIndex + 1}`;
}

/** "Brand · Line as range · Paint as name". */
export function describeLayout(inventory: InventoryDocument): string {
  const descriptions = inventory.layout.fields.map((field, index) => {
    if (field === null) {
      return null;
    }
    const label = getColumnLabel(inventory, index);
    const fieldName = COLUMN_NAMES[field];
    return haveEqualKeys(label, fieldName) ? fieldName : `${label} as ${fieldName.toLowerCase()}`;
  });
  return joinDetails(...descriptions);
}
