import { type Bottle, type Paint, getPaintKey } from '../../domain/bottle';
import { getRequired, indexById } from '../../domain/collections';
import type { BottleUsage, InventoryLookup } from '../../domain/inventory';
import { getLayerTitle } from '../../domain/layer';
import type { StoreReader } from '../../storage/repository';
import type { ServiceContext } from '../context';
import { findLayerIdsUsingBottles } from '../schemes/layerRecipes';

export function findBottle(
  { repository }: ServiceContext,
  bottleId: string,
): Promise<Bottle | null> {
  return repository.runQuery(store => store.bottles.findById(bottleId));
}

/** The id of a bottle other than `bottleId` that is the same paint. */
export async function readDuplicateId(
  store: StoreReader,
  bottleId: string,
  paint: Paint,
): Promise<string | null> {
  const idsWithSameKey = await store.bottleQueries.findIdsByPaintKey([getPaintKey(paint)]);
  return idsWithSameKey.find(id => id !== bottleId) ?? null;
}

export function findDuplicateId(
  { repository }: ServiceContext,
  { bottleId, paint }: { bottleId: string; paint: Paint },
): Promise<string | null> {
  return repository.runQuery(store => readDuplicateId(store, bottleId, paint));
}

export async function getInventoryLookup({ repository }: ServiceContext): Promise<InventoryLookup> {
  const rows = await repository.runQuery(store => store.bottleQueries.listPaintKeys());
  return new Map(rows.map(row => [row.paintKey, row]));
}

/** Distinct pairs, the one with the most bottles first. */
export function listBrandRanges({
  repository,
}: ServiceContext): Promise<Pick<Bottle, 'brand' | 'range'>[]> {
  return repository.runQuery(store => store.bottleQueries.listBrandRanges());
}

/** Grouped by scheme, and in layer order within each. */
export function listBottleUsages(
  { repository }: ServiceContext,
  bottleId: string,
): Promise<BottleUsage[]> {
  return repository.runQuery(async store => {
    const layerIds = await findLayerIdsUsingBottles(store, [bottleId]);
    const layers = await store.layers.findMany({ id: layerIds });
    const schemeIds = layers.map(layer => layer.schemeId);
    const schemesById = indexById(await store.schemes.findMany({ id: schemeIds }));
    return layers.map(layer => ({
      layerId: layer.id,
      layerTitle: getLayerTitle(layer),
      layerNumber: layer.position + 1,
      schemeName: getRequired(schemesById, layer.schemeId).name,
    }));
  });
}
