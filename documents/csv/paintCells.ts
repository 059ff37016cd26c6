import type { Paint } from '../../domain/bottle';
import { formatEnumLabel } from '../../domain/text';
import type { CsvCell } from './formatCsv';

/** The columns that describe a paint, in every file that holds one. */
export const PAINT_COLUMN_NAMES = {
  name: 'Name',
  brand: 'Brand',
  range: 'Range',
  code: 'Code',
  swatchHex: 'Swatch',
  paintType: 'Type',
  finish: 'Finish',
} satisfies Record<keyof Paint, string>;

export const PAINT_HEADER = Object.values(PAINT_COLUMN_NAMES);

/** In the order of PAINT_HEADER. */
export function getPaintCells(paint: Paint | null | undefined): CsvCell[] {
  if (!paint) {
    return PAINT_HEADER.map(() => null);
  }
  const { name, brand, range, code, swatchHex, paintType, finish } = paint;
  return [name, brand, range, code, swatchHex, formatEnumLabel(paintType), formatEnumLabel(finish)];
}
