import * as z from 'zod/mini';
import { foldText, joinDetails } from './text';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  hexSchema,
  idSchema,
  notesSchema,
  shortTextSchema,
  timestampsShape,
} from './validation';

export const PAINT_TYPES = [
  'acrylic',
  'contrast',
  'wash',
  'ink',
  'metallic',
  'primer',
  'technical',
  'other',
] as const;
export const FINISHES = ['matte', 'satin', 'gloss', 'metallic'] as const;
export const BOTTLE_STATUSES = ['owned', 'low', 'empty', 'wishlist'] as const;

export type PaintType = (typeof PAINT_TYPES)[number];
export type Finish = (typeof FINISHES)[number];
export type BottleStatus = (typeof BOTTLE_STATUSES)[number];

export const MAX_QUANTITY = 999;
const MAX_PAINT_NAME_LENGTH = 160;

/** A product, whether or not the painter has it. */
export const paintSchema = z.object({
  brand: shortTextSchema,
  name: createRequiredTextSchema(MAX_PAINT_NAME_LENGTH, 'Enter a name.'),
  range: shortTextSchema,
  code: shortTextSchema,
  paintType: z.enum(PAINT_TYPES),
  finish: z.enum(FINISHES),
  swatchHex: z.nullable(hexSchema),
});

export const bottleFieldsSchema = z.extend(paintSchema, {
  status: z.enum(BOTTLE_STATUSES),
  quantity: createIntegerSchema(0, MAX_QUANTITY),
  notes: notesSchema,
});

export const bottleSchema = z.extend(bottleFieldsSchema, { id: idSchema, ...timestampsShape });

export type Paint = z.output<typeof paintSchema>;
export type BottleFields = z.output<typeof bottleFieldsSchema>;
export type Bottle = z.output<typeof bottleSchema>;

/** Brand, range and name identify a paint. The key also sorts by brand, then name. */
export function getPaintKey({
  brand,
  name,
  range,
}: Pick<Paint, 'brand' | 'name' | 'range'>): string {
  return `${foldText(brand)}\t${foldText(name)}\t${foldText(range)}`;
}

/** "Vallejo · Game Color · 72.034". */
export function formatPaintOrigin({
  brand,
  range,
  code,
}: Pick<Paint, 'brand' | 'range' | 'code'>): string {
  return joinDetails(brand, range, code);
}

export function isInStock({ status }: Pick<Bottle, 'status'>): boolean {
  return status === 'owned' || status === 'low';
}

/** Applies only at the moment the quantity changes: a status set afterwards wins. */
export function getStatusAfterQuantityChange(
  previous: Pick<Bottle, 'status' | 'quantity'>,
  quantity: number,
): BottleStatus {
  if (quantity === previous.quantity) {
    return previous.status;
  }
  if (quantity === 0) {
    return previous.status === 'wishlist' ? 'wishlist' : 'empty';
  }
  return previous.quantity === 0 && previous.status === 'empty' ? 'owned' : previous.status;
}

/** The fields of a newly added bottle: one bottle if owned, none if on the wishlist. */
export function createBottleFields(paint: Paint, status: 'owned' | 'wishlist'): BottleFields {
  return { ...paint, status, quantity: status === 'owned' ? 1 : 0, notes: '' };
}

/** How a paint covers, which a flat swatch cannot show. */
export type Coverage = 'opaque' | 'transparent' | 'metallic';

const TRANSPARENT_TYPES: readonly PaintType[] = ['wash', 'ink', 'contrast'];

export function getCoverage({ paintType, finish }: Pick<Paint, 'paintType' | 'finish'>): Coverage {
  if (TRANSPARENT_TYPES.includes(paintType)) {
    return 'transparent';
  }
  return paintType === 'metallic' || finish === 'metallic' ? 'metallic' : 'opaque';
}
