import { useServiceContext } from '../contexts/ServicesContext';
import type { Paint } from '../domain/bottle';
import {
  findBottle,
  findDuplicateId,
  getInventoryLookup,
  listBottleUsages,
  listBrandRanges,
} from '../services/bottles/bottleReads';
import {
  deleteBottle,
  listBottles,
  replaceBottleInLayers,
  saveBottle,
  setBottleStock,
} from '../services/bottles/bottles';
import { listShoppingItems, shareShoppingList } from '../services/bottles/shoppingList';
import { EXPORT_FAILED_MESSAGE, useAction } from './useAction';
import { useServiceQuery } from './useServiceQuery';

// Comparing thousands of bottles costs more than rendering the few visible rows again.
export const useBottlesQuery = () =>
  useServiceQuery(['inventory', 'list'], listBottles, { structuralSharing: false });
export const useBottleQuery = (bottleId: string) =>
  useServiceQuery(['inventory', 'detail', bottleId], context => findBottle(context, bottleId));
export const useInventoryLookupQuery = () =>
  useServiceQuery(['inventory', 'lookup'], getInventoryLookup);
export const useBrandRangesQuery = () =>
  useServiceQuery(['inventory', 'brandRanges'], listBrandRanges);
export const useBottleUsagesQuery = (bottleId: string) =>
  useServiceQuery(['schemes', 'bottleUsages', bottleId], context =>
    listBottleUsages(context, bottleId),
  );
export const useShoppingListQuery = () =>
  useServiceQuery(['projects', 'shoppingList'], listShoppingItems);

/** A read that fails counts as no duplicate, because the save checks again and reports failures. */
export function useDuplicateCheck(bottleId: string): (paint: Paint) => Promise<boolean> {
  const context = useServiceContext();
  return paint => findDuplicateId(context, { bottleId, paint }).then(Boolean, () => false);
}

export const useSaveBottle = () => useAction(saveBottle);
export const useSetBottleStock = () => useAction(setBottleStock);
export const useDeleteBottle = () => useAction(deleteBottle);
export const useReplaceBottleInLayers = () => useAction(replaceBottleInLayers);
export const useShareShoppingList = () => useAction(shareShoppingList, EXPORT_FAILED_MESSAGE);
