import type { BottleFields } from '../domain/bottle';
import { formatEnumLabel } from '../domain/text';
import type { CsvExport } from './csv/csvExport';
import { PAINT_HEADER, getPaintCells } from './csv/paintCells';

export function createInventoryExport(bottles: readonly BottleFields[]): CsvExport {
  return {
    fileName: 'ferrule-inventory.csv',
    header: [...PAINT_HEADER, 'Status', 'Quantity', 'Notes'],
    rowBuilders: bottles.map(bottle => () => [
      ...getPaintCells(bottle),
      formatEnumLabel(bottle.status),
      bottle.quantity,
      bottle.notes,
    ]),
  };
}
