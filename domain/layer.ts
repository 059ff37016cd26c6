import * as z from 'zod/mini';
import { formatEnumLabel, joinDetails } from './text';
import {
  createDecimalSchema,
  createIntegerSchema,
  hexSchema,
  idSchema,
  lineSchema,
  notesSchema,
  positionSchema,
  shortTextSchema,
} from './validation';

export const LAYER_TYPES = [
  'basecoat',
  'layer',
  'glaze',
  'wash',
  'highlight',
  'basing',
  'primer',
  'drybrush',
  'varnish',
] as const;

export type LayerType = (typeof LAYER_TYPES)[number];

export const MIN_PARTS = 0.01;
export const MAX_PARTS = 999;
export const MAX_COATS = 99;
export const MAX_TARGET_DROPS = 500;

export const partsSchema = createDecimalSchema(MIN_PARTS, MAX_PARTS);
export const targetDropsSchema = createIntegerSchema(1, MAX_TARGET_DROPS);
export const lossPercentSchema = createDecimalSchema(0, 100);

export const layerFieldsSchema = z.object({
  type: z.enum(LAYER_TYPES),
  title: shortTextSchema,
  area: shortTextSchema,
  brush: shortTextSchema,
  technique: notesSchema,
  dilution: lineSchema,
  coats: createIntegerSchema(1, MAX_COATS),
  targetDrops: z.nullable(targetDropsSchema),
  lossPercent: z.nullable(lossPercentSchema),
});

/** Computed from the other fields and the rows on every write. */
export const derivedLayerShape = {
  scaledTotalDrops: z.nullable(z.int().check(z.positive())),
  predictedHex: z.nullable(hexSchema),
};

export const layerSchema = z.extend(layerFieldsSchema, {
  id: idSchema,
  schemeId: idSchema,
  position: positionSchema,
  ...derivedLayerShape,
});

const layerRowShape = { id: idSchema, layerId: idSchema, position: positionSchema };

export const ingredientSchema = z.object({
  ...layerRowShape,
  bottleId: idSchema,
  parts: partsSchema,
});

/** A row that is not pigment, such as water or sand. It has a bottle or a label. */
export const additiveSchema = z.object({
  ...layerRowShape,
  bottleId: z.nullable(idSchema),
  label: shortTextSchema,
  parts: z.nullable(partsSchema),
});

export type LayerFields = z.output<typeof layerFieldsSchema>;
export type LayerScaling = Pick<LayerFields, 'targetDrops' | 'lossPercent'>;
export type Layer = z.output<typeof layerSchema>;
export type Ingredient = z.output<typeof ingredientSchema>;
export type Additive = z.output<typeof additiveSchema>;

/** An empty title reads as type and area: "Highlight · Cloak". */
export function getLayerTitle({
  title,
  type,
  area,
}: Pick<Layer, 'title' | 'type' | 'area'>): string {
  return title || joinDetails(formatEnumLabel(type), area);
}
