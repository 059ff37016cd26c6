import { formatShoppingList } from '../../documents/shoppingListText';
import { getIds, groupBy } from '../../domain/collections';
import { SHOPPING_STATUSES, type ShoppingItem } from '../../domain/shoppingList';
import type { ServiceContext } from '../context';
import { shareTextFiles } from '../exports/shareFiles';

/** Sorted by brand, then name. */
export function listShoppingItems({ repository }: ServiceContext): Promise<ShoppingItem[]> {
  return repository.runQuery(async store => {
    const bottles = await store.bottles.findMany({ status: SHOPPING_STATUSES });
    const needs = await store.bottleQueries.findProjectsNeedingBottles(getIds(bottles));
    const needsByBottleId = groupBy(needs, need => need.bottleId);
    return bottles.map(bottle => ({
      ...bottle,
      projectNames: (needsByBottleId.get(bottle.id) ?? []).map(need => need.projectName),
    }));
  });
}

export async function shareShoppingList(context: ServiceContext): Promise<void> {
  const text = formatShoppingList(await listShoppingItems(context));
  await shareTextFiles(context.platform, [{ fileName: 'ferrule-to-buy.txt', text }], 'text/plain');
}
