import { createId } from '../domain/ids';
import { EMPTY_RECIPE_DRAFT, predictRecipeHex } from '../domain/recipe';
import { getSavedScaling } from '../domain/recipeLines';
import { createTimestamps } from '../domain/time';
import { saveBottle } from '../services/bottles/bottles';
import { appendLayers } from '../services/schemes/layers';
import { createScheme, findSchemeDetail } from '../services/schemes/schemes';

// `build…` returns a plain value. `add…` stores one through the real services.

export function buildBottle(fields = {}) {
  const id = createId();
  return {
    id,
    brand: 'Citadel',
    name: `Paint ${id}`,
    range: 'Base',
    code: '',
    paintType: 'acrylic',
    finish: 'matte',
    swatchHex: '#9A2020',
    status: 'owned',
    quantity: 1,
    notes: '',
    ...createTimestamps(),
    ...fields,
  };
}

/** `paints` lists `[bottle, parts]` pairs. */
export function buildRecipe(paints = [], fields = {}) {
  const ingredients = paints.map(([bottle, parts]) => ({ bottle, parts }));
  const draft = { ...EMPTY_RECIPE_DRAFT, ingredients, ...fields };
  return {
    ...draft,
    predictedHex: predictRecipeHex(draft),
    scaledTotalDrops: getSavedScaling(draft)?.total ?? null,
  };
}

export function addBottle(context, fields = {}) {
  const bottle = buildBottle(fields);
  return saveBottle(context, { bottleId: bottle.id, fields: bottle });
}

/** Returns `{ scheme, layers }`. */
export async function addScheme(context, recipes = [], fields = {}) {
  const scheme = await createScheme(context, {
    name: 'Crimson cloaks',
    description: '',
    ...fields,
  });
  await appendLayers(context, { schemeId: scheme.id, recipes });
  return findSchemeDetail(context, scheme.id);
}
