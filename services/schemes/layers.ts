import type { Bottle } from '../../domain/bottle';
import { assignPositions } from '../../domain/collections';
import type { RecipeDraft } from '../../domain/recipe';
import type { ServiceContext } from '../context';
import { removePhotoFiles } from '../photos/photoFiles';
import { readLayerRecipes, writeLayerRecipes } from './layerRecipes';
import { assignNewIds, deleteLayerRows, finishSchemeEdit, insertLayers } from './schemeWrites';

/** The areas and brushes that the painter has used, most used first. */
export function listLayerSuggestions({
  repository,
}: ServiceContext): Promise<{ areas: string[]; brushes: string[] }> {
  return repository.runQuery(async store => ({
    areas: await store.schemeQueries.listLayerValues('area'),
    brushes: await store.schemeQueries.listLayerValues('brush'),
  }));
}

/** Updates the layer, or appends it to the scheme if `layerId` is new. */
export function saveLayer(
  { repository }: ServiceContext,
  { schemeId, layerId, recipe }: { schemeId: string; layerId: string; recipe: RecipeDraft<Bottle> },
): Promise<void> {
  return repository.runTransaction(async store => {
    const layer = await store.layers.findById(layerId);
    if (layer) {
      await writeLayerRecipes(store, [
        { ...recipe, id: layerId, schemeId, position: layer.position },
      ]);
      await finishSchemeEdit(store, schemeId);
    } else {
      await insertLayers(store, schemeId, [{ ...recipe, id: layerId }]);
    }
  });
}

export function appendLayers(
  { repository }: ServiceContext,
  { schemeId, recipes }: { schemeId: string; recipes: RecipeDraft<Bottle>[] },
): Promise<void> {
  return repository.runTransaction(store => insertLayers(store, schemeId, assignNewIds(recipes)));
}

export function duplicateLayer({ repository }: ServiceContext, layerId: string): Promise<void> {
  return repository.runTransaction(async store => {
    const { schemeId, position } = await store.layers.getById(layerId);
    const recipes = await readLayerRecipes(store, { id: layerId });
    await insertLayers(store, schemeId, assignNewIds(recipes), position + 1);
  });
}

export function moveLayer(
  { repository }: ServiceContext,
  { layerId, toIndex }: { layerId: string; toIndex: number },
): Promise<void> {
  return repository.runTransaction(async store => {
    const layer = await store.layers.getById(layerId);
    const layers = await store.layers.findMany({ schemeId: layer.schemeId });
    layers.splice(layer.position, 1);
    layers.splice(toIndex, 0, layer);
    await store.layers.upsertMany(assignPositions(layers));
    await finishSchemeEdit(store, layer.schemeId);
  });
}

export async function deleteLayer(
  { repository, platform }: ServiceContext,
  layerId: string,
): Promise<void> {
  const deletedPhotos = await repository.runTransaction(async store => {
    const { schemeId } = await store.layers.getById(layerId);
    return deleteLayerRows(store, schemeId, [layerId]);
  });
  await removePhotoFiles(platform.files, deletedPhotos);
}
