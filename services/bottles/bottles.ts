import {
  type Bottle,
  type BottleFields,
  type Paint,
  bottleFieldsSchema,
  createBottleFields,
  getPaintKey,
  paintSchema,
} from '../../domain/bottle';
import { getRequired } from '../../domain/collections';
import { UserFacingError } from '../../domain/errors';
import { DUPLICATE_PAINT_MESSAGE } from '../../domain/inventory';
import type { Layer } from '../../domain/layer';
import { removeBottle, substituteBottle } from '../../domain/mixEdits';
import type { MixIngredient } from '../../domain/recipe';
import { getTimestamp } from '../../domain/time';
import { parseInput } from '../../domain/validation';
import type { ServiceContext } from '../context';
import { recomputeEstimates } from '../schemes/layerRecipes';
import { readDuplicateId } from './bottleReads';
import { ensureBottles, rewriteLayersUsingBottle } from './bottleWrites';

/** Sorted by brand, then name. */
export function listBottles({ repository }: ServiceContext): Promise<Bottle[]> {
  return repository.runQuery(store => store.bottles.findMany());
}

/** Returns a bottle for each paint, in order. One that the inventory already has is unchanged. */
export function addPaints(
  { repository }: ServiceContext,
  { paints, status }: { paints: readonly Paint[]; status: 'owned' | 'wishlist' },
): Promise<Bottle[]> {
  return repository.runTransaction(async store => {
    const candidates = paints.map(paint =>
      createBottleFields(parseInput(paintSchema, paint), status),
    );
    const { bottlesByPaintKey } = await ensureBottles(store, candidates);
    return candidates.map(fields => getRequired(bottlesByPaintKey, getPaintKey(fields)));
  });
}

/** Updates the bottle, or creates it if `bottleId` is new. */
export function saveBottle(
  { repository }: ServiceContext,
  { bottleId, fields }: { bottleId: string; fields: BottleFields },
): Promise<Bottle> {
  return repository.runTransaction(async store => {
    const validFields = parseInput(bottleFieldsSchema, fields);
    if (await readDuplicateId(store, bottleId, validFields)) {
      throw new UserFacingError(DUPLICATE_PAINT_MESSAGE);
    }
    const previous = await store.bottles.findById(bottleId);
    const updatedAt = getTimestamp();
    const bottle = {
      ...validFields,
      id: bottleId,
      createdAt: previous?.createdAt ?? updatedAt,
      updatedAt,
    };
    await store.bottles.upsertMany([bottle]);
    if (previous && previous.swatchHex !== bottle.swatchHex) {
      await recomputeEstimates(store, bottleId);
    }
    return bottle;
  });
}

export function setBottleStock(
  { repository }: ServiceContext,
  { id, status, quantity }: Pick<Bottle, 'id' | 'status' | 'quantity'>,
): Promise<void> {
  return repository.runTransaction(async store => {
    const bottle = await store.bottles.getById(id);
    await store.bottles.upsertMany([{ ...bottle, status, quantity, updatedAt: getTimestamp() }]);
  });
}

/** The bottle's rows are removed from every layer, or given to `replacement`. */
export function deleteBottle(
  { repository }: ServiceContext,
  { bottleId, replacement }: { bottleId: string; replacement?: Bottle },
): Promise<void> {
  return repository.runTransaction(async store => {
    await rewriteLayersUsingBottle(store, bottleId, layer =>
      replacement
        ? substituteBottle(layer, bottleId, [{ bottle: replacement, parts: 1 }])
        : removeBottle(layer, bottleId),
    );
    await store.bottles.deleteMany({ id: bottleId });
  });
}

interface BottleReplacement {
  bottleId: string;
  substitutes: MixIngredient<Bottle>[];
  /** One layer, or every layer of a scheme. */
  layerFilter: Pick<Layer, 'id'> | Pick<Layer, 'schemeId'>;
}

export function replaceBottleInLayers(
  { repository }: ServiceContext,
  { bottleId, substitutes, layerFilter }: BottleReplacement,
): Promise<void> {
  return repository.runTransaction(store =>
    rewriteLayersUsingBottle(
      store,
      bottleId,
      layer => substituteBottle(layer, bottleId, substitutes),
      layerFilter,
    ),
  );
}
