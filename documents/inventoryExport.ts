import type { BottleFields } from '../domain/bottle';
import { formatEnumLabel } from '../domain/text';
import type { CsvExport } from './csv/csvExport';
import { getPaintCells } from './csv/paintCells';
import { COLUMN_NAMES, EXPORTED_FIELDS } from './inventory/inventoryLayout';

export function createInventoryExport(bottles: readonly BottleFields[]): CsvExport {
  return {
    fileName: 'ferrule-inventory.csv',
    header: EXPORTED_FIELDS.map(field => COLUMN_NAMES[field]),
    rowBuilders: bottles.map(bottle => () => [
      ...getPaintCells(bottle),
      formatEnumLabel(bottle.status),
      bottle.quantity,
      bottle.notes,
    ]),
  };
}
