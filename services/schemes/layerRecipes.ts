import type { Bottle } from '../../domain/bottle';
import { getIds, getRequired, groupBy, indexById } from '../../domain/collections';
import type { Layer } from '../../domain/layer';
import {
  type LayerRecipe,
  type RecipeDraft,
  listMixBottles,
  mapMixBottles,
  predictRecipeHex,
  recipeDraftSchema,
} from '../../domain/recipe';
import { getSavedScaling } from '../../domain/recipeLines';
import { parseInput } from '../../domain/validation';
import type { Filter, Store, StoreReader } from '../../storage/repository';

type LayerDraft = RecipeDraft<Bottle> & Pick<Layer, 'id' | 'schemeId' | 'position'>;

/** Joins layers with their rows and bottles, in scheme and position order. */
export async function readLayerRecipes(
  store: StoreReader,
  filter: Filter<Layer>,
): Promise<LayerRecipe[]> {
  const layers = await store.layers.findMany(filter);
  const ingredients = await store.ingredients.findMany({ layerId: getIds(layers) });
  const additives = await store.additives.findMany({ layerId: getIds(layers) });
  const bottleIds = [...ingredients, ...additives].flatMap(row => row.bottleId ?? []);
  const bottles = await store.bottles.findMany({ id: bottleIds });
  const ambiguousIds = new Set(await store.bottleQueries.findIdsWithAmbiguousName(bottleIds));

  const bottlesById = indexById(
    bottles.map(bottle => ({ ...bottle, isNameAmbiguous: ambiguousIds.has(bottle.id) })),
  );
  const ingredientsByLayer = groupBy(ingredients, row => row.layerId);
  const additivesByLayer = groupBy(additives, row => row.layerId);
  return layers.map(layer => {
    const mixOfIds = {
      ingredients: (ingredientsByLayer.get(layer.id) ?? []).map(({ bottleId, parts }) => ({
        bottle: bottleId,
        parts,
      })),
      additives: (additivesByLayer.get(layer.id) ?? []).map(({ bottleId, label, parts }) => ({
        bottle: bottleId,
        label,
        parts,
      })),
    };
    return { ...layer, ...mapMixBottles(mixOfIds, id => getRequired(bottlesById, id)) };
  });
}

/** The layers that use any of the bottles, as a paint or as an additive. */
export async function findLayerIdsUsingBottles(
  store: StoreReader,
  bottleIds: readonly string[],
): Promise<string[]> {
  const ingredients = await store.ingredients.findMany({ bottleId: bottleIds });
  const additives = await store.additives.findMany({ bottleId: bottleIds });
  return [...new Set([...ingredients, ...additives].map(row => row.layerId))];
}

/** Call after the bottle's swatch has changed. */
export async function recomputeEstimates(store: Store, bottleId: string): Promise<void> {
  const layers = await readLayerRecipes(store, {
    id: await findLayerIdsUsingBottles(store, [bottleId]),
  });
  await store.layers.upsertMany(
    layers.map(layer => ({ ...layer, predictedHex: predictRecipeHex(layer) })),
  );
}

/** The only writer of a layer's recipe: validates it, and recomputes its estimate and total. */
export async function writeLayerRecipes(
  store: Store,
  drafts: readonly LayerDraft[],
): Promise<void> {
  if (drafts.length === 0) {
    return;
  }
  // A draft's copy of a bottle may be stale, so the estimate uses the stored swatches.
  const bottlesById = indexById(
    await store.bottles.findMany({ id: getIds(listMixBottles(drafts)) }),
  );
  const layers = drafts.map(draft => {
    const recipe = parseInput(recipeDraftSchema, draft);
    return {
      ...draft,
      ...recipe,
      predictedHex: predictRecipeHex(
        mapMixBottles(recipe, ({ id }) => getRequired(bottlesById, id)),
      ),
      scaledTotalDrops: getSavedScaling(recipe)?.total ?? null,
    };
  });

  await store.layers.upsertMany(layers);
  await store.ingredients.deleteMany({ layerId: getIds(layers) });
  await store.additives.deleteMany({ layerId: getIds(layers) });
  await store.ingredients.upsertMany(
    layers.flatMap(({ id: layerId, ingredients }) =>
      ingredients.map(({ bottle, parts }, position) => ({
        id: `${layerId}-i${position}`,
        layerId,
        position,
        bottleId: bottle.id,
        parts,
      })),
    ),
  );
  await store.additives.upsertMany(
    layers.flatMap(({ id: layerId, additives }) =>
      additives.map(({ bottle, label, parts }, position) => ({
        id: `${layerId}-a${position}`,
        layerId,
        position,
        bottleId: bottle?.id ?? null,
        label,
        parts,
      })),
    ),
  );
}
