import {
  type Bottle,
  type BottleFields,
  bottleFieldsSchema,
  getPaintKey,
} from '../../domain/bottle';
import { createId } from '../../domain/ids';
import type { LayerRecipe, Mix } from '../../domain/recipe';
import { createTimestamps } from '../../domain/time';
import { parseInput } from '../../domain/validation';
import type { Layer } from '../../domain/layer';
import type { Filter, Store, StoreReader } from '../../storage/repository';
import {
  findLayerIdsUsingBottles,
  readLayerRecipes,
  writeLayerRecipes,
} from '../schemes/layerRecipes';

/** Returns the bottles that exist, by paint key. */
async function findBottlesByPaintKey(
  store: StoreReader,
  paintKeys: readonly string[],
): Promise<Map<string, Bottle>> {
  const bottles = await store.bottles.findMany({
    id: await store.bottleQueries.findIdsByPaintKey(paintKeys),
  });
  return new Map(bottles.map(bottle => [getPaintKey(bottle), bottle]));
}

/** Inserts the paints that the inventory lacks, and leaves existing bottles unchanged. */
export async function ensureBottles(
  store: Store,
  candidates: readonly BottleFields[],
): Promise<{ bottlesByPaintKey: Map<string, Bottle>; addedBottles: Bottle[] }> {
  const validCandidates = candidates.map(fields => parseInput(bottleFieldsSchema, fields));
  const bottlesByPaintKey = await findBottlesByPaintKey(store, validCandidates.map(getPaintKey));
  const timestamps = createTimestamps();
  const addedBottles: Bottle[] = [];
  for (const fields of validCandidates) {
    const paintKey = getPaintKey(fields);
    if (!bottlesByPaintKey.has(paintKey)) {
      const bottle = { ...fields, id: createId(), ...timestamps };
      bottlesByPaintKey.set(paintKey, bottle);
      addedBottles.push(bottle);
    }
  }
  await store.bottles.upsertMany(addedBottles);
  return { bottlesByPaintKey, addedBottles };
}

/** Applies `editMix` to each layer that uses the bottle, and recomputes its estimate. */
export async function rewriteLayersUsingBottle(
  store: Store,
  bottleId: string,
  editMix: (layer: LayerRecipe) => Mix<Bottle>,
  filter: Filter<Pick<Layer, 'id' | 'schemeId'>> = {},
): Promise<void> {
  const layerIds = await findLayerIdsUsingBottles(store, [bottleId]);
  const layers = await readLayerRecipes(store, { id: layerIds, ...filter });
  await writeLayerRecipes(
    store,
    layers
      .filter(layer => layerIds.includes(layer.id))
      .map(layer => ({ ...layer, ...editMix(layer) })),
  );
}
