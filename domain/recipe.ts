import * as z from 'zod/mini';
import { type Bottle, type Coverage, getCoverage, paintSchema } from './bottle';
import { uniqueBy } from './collections';
import {
  type Layer,
  type LayerFields,
  additiveSchema,
  derivedLayerShape,
  layerFieldsSchema,
  partsSchema,
} from './layer';
import { predictMix } from './mixing';
import { idSchema } from './validation';

/** The limit for a layer's paints, and separately for its additives. */
export const MAX_MIX_ROW_COUNT = 12;

const recipeBottleSchema = z.extend(paintSchema, {
  id: idSchema,
  /** Another bottle in the inventory has the same name. */
  isNameAmbiguous: z.optional(z.boolean()),
});

export type RecipeBottle = z.output<typeof recipeBottleSchema>;

export interface MixIngredient<Source = RecipeBottle> {
  bottle: Source;
  parts: number;
}

export interface MixAdditive<Source = RecipeBottle> {
  bottle: Source | null;
  label: string;
  /** Null when the additive is not measured. */
  parts: number | null;
}

export interface Mix<Source = RecipeBottle> {
  ingredients: MixIngredient<Source>[];
  additives: MixAdditive<Source>[];
}

/** Everything about a layer that the painter edits. */
export type RecipeDraft<Source = RecipeBottle> = LayerFields & Mix<Source>;

/** A stored layer joined with its rows and their bottles. Assignable to Recipe. */
export type LayerRecipe = Layer & Mix<Bottle & RecipeBottle>;

function createRecipeDraftSchema<Source>(bottleSchema: z.ZodMiniType<Source, Source>) {
  const ingredient = z.object({ bottle: bottleSchema, parts: partsSchema });
  const additive = z
    .extend(z.pick(additiveSchema, { label: true, parts: true }), {
      bottle: z.nullable(bottleSchema),
    })
    .check(z.refine(row => row.bottle !== null || row.label !== '', 'Name the additive.'));
  const createRowLimit = (noun: string) =>
    z.maxLength(MAX_MIX_ROW_COUNT, `A layer holds at most ${MAX_MIX_ROW_COUNT} ${noun}.`);
  return z.extend(layerFieldsSchema, {
    ingredients: z.array(ingredient).check(createRowLimit('paints')),
    additives: z.array(additive).check(createRowLimit('additives')),
  });
}

/** Its bottles come from the inventory, so they are already valid. */
export const recipeDraftSchema = createRecipeDraftSchema(z.custom<Bottle>());

/** A self-contained recipe, as a brush step freezes it. Parsing drops every other field. */
export const recipeSchema = z.extend(
  createRecipeDraftSchema(recipeBottleSchema),
  derivedLayerShape,
);

export type Recipe = z.output<typeof recipeSchema>;

export const EMPTY_RECIPE_DRAFT: RecipeDraft<never> = {
  type: 'basecoat',
  title: '',
  area: '',
  brush: '',
  technique: '',
  dilution: '',
  coats: 1,
  targetDrops: null,
  lossPercent: null,
  ingredients: [],
  additives: [],
};

/** Additives never enter the estimate. */
export function predictRecipeHex({ ingredients }: Pick<Mix, 'ingredients'>): string | null {
  return predictMix(ingredients.map(({ bottle, parts }) => ({ hex: bottle.swatchHex, parts })));
}

/** A mix is metallic if any paint is, and transparent only if every paint is. */
export function getMixCoverage({ ingredients }: Pick<Mix, 'ingredients'>): Coverage {
  const coverages = new Set(ingredients.map(({ bottle }) => getCoverage(bottle)));
  if (coverages.has('metallic')) {
    return 'metallic';
  }
  return coverages.has('transparent') && !coverages.has('opaque') ? 'transparent' : 'opaque';
}

/** Every bottle that the mixes use as a paint or an additive, once, in order of first use. */
export function listMixBottles<Source extends { id: string }>(
  mixes: readonly Mix<Source>[],
): Source[] {
  const rows = mixes.flatMap(mix => [...mix.ingredients, ...mix.additives]);
  const bottles = rows.flatMap(({ bottle }) => (bottle ? [bottle] : []));
  return uniqueBy(bottles, bottle => bottle.id);
}

export function mapMixBottles<Source, Target>(
  mix: Mix<Source>,
  mapBottle: (bottle: Source) => Target,
): Mix<Target> {
  return {
    ingredients: mix.ingredients.map(row => ({ ...row, bottle: mapBottle(row.bottle) })),
    additives: mix.additives.map(row => ({
      ...row,
      bottle: row.bottle === null ? null : mapBottle(row.bottle),
    })),
  };
}
