import type { Bottle } from '../../domain/bottle';
import { assignPositions } from '../../domain/collections';
import { createId } from '../../domain/ids';
import type { Photo } from '../../domain/photo';
import type { RecipeDraft } from '../../domain/recipe';
import {
  type Scheme,
  type SchemeFields,
  schemeFieldsSchema,
  validateLayerCount,
} from '../../domain/scheme';
import { createTimestamps, getTimestamp } from '../../domain/time';
import { parseInput } from '../../domain/validation';
import type { Store } from '../../storage/repository';
import { syncSteps } from '../brushSteps/syncSteps';
import { deleteOwnedPhotoRows } from '../photos/photoFiles';
import { writeLayerRecipes } from './layerRecipes';

type NewLayer = RecipeDraft<Bottle> & { id: string };

export function assignNewIds(recipes: readonly RecipeDraft<Bottle>[]): NewLayer[] {
  return recipes.map(recipe => ({ ...recipe, id: createId() }));
}

/** Ends every edit of a scheme's layers: dates the scheme and updates its miniatures' steps. */
export async function finishSchemeEdit(store: Store, schemeId: string): Promise<void> {
  const scheme = await store.schemes.getById(schemeId);
  await store.schemes.upsertMany([{ ...scheme, updatedAt: getTimestamp() }]);
  await syncSteps(store, await store.miniatures.findMany({ schemeId }));
}

/** Inserts at `index`, or at the end if it is omitted. */
export async function insertLayers(
  store: Store,
  schemeId: string,
  newLayers: readonly NewLayer[],
  index?: number,
): Promise<void> {
  const layers = await store.layers.findMany({ schemeId });
  validateLayerCount(layers.length + newLayers.length);
  const start = index ?? layers.length;
  await store.layers.upsertMany(
    layers.slice(start).map(layer => ({ ...layer, position: layer.position + newLayers.length })),
  );
  await writeLayerRecipes(
    store,
    newLayers.map((layer, offset) => ({ ...layer, schemeId, position: start + offset })),
  );
  await finishSchemeEdit(store, schemeId);
}

export async function insertScheme(
  store: Store,
  fields: SchemeFields,
  recipes: readonly RecipeDraft<Bottle>[],
): Promise<Scheme> {
  const scheme = {
    ...parseInput(schemeFieldsSchema, fields),
    id: createId(),
    ...createTimestamps(),
  };
  await store.schemes.upsertMany([scheme]);
  await insertLayers(store, scheme.id, assignNewIds(recipes));
  return store.schemes.getById(scheme.id);
}

/** Also deletes the layers' linked steps, and returns their deleted photo rows. */
export async function deleteLayerRows(
  store: Store,
  schemeId: string,
  layerIds: readonly string[],
): Promise<Photo[]> {
  const photos = await deleteOwnedPhotoRows(store, layerIds);
  await store.brushSteps.deleteMany({ layerId: layerIds, frozenAt: null });
  await store.layers.deleteMany({ id: layerIds });
  await store.layers.upsertMany(assignPositions(await store.layers.findMany({ schemeId })));
  await finishSchemeEdit(store, schemeId);
  return photos;
}
