import * as z from 'zod/mini';
import { type Bottle, type BottleStatus, type Paint, bottleFieldsSchema } from './bottle';
import { getRequired, groupBy } from './collections';
import { foldText } from './text';

export const DUPLICATE_PAINT_MESSAGE = 'You already have a paint with this brand, range and name.';

/** The inventory by paint key. */
export type InventoryLookup = ReadonlyMap<string, Pick<Bottle, 'id' | 'status'>>;

export interface Section<Item> {
  key: string;
  title: string;
  items: Item[];
}

/** A layer that uses a bottle, as a paint or as an additive. */
export interface BottleUsage {
  layerId: string;
  layerTitle: string;
  layerNumber: number;
  schemeName: string;
}

export type StatusFilter = BottleStatus | 'all';

/** The rules of `bottleFieldsSchema`, and that the paint is not a duplicate. Parse it asynchronously. */
export function createBottleFormSchema(isDuplicate: (paint: Paint) => Promise<boolean>) {
  return bottleFieldsSchema.check(
    z.refine(async fields => !(await isDuplicate(fields)), {
      error: DUPLICATE_PAINT_MESSAGE,
      path: ['name'],
    }),
  );
}

/** Spellings that differ only in case or accents are one brand. Bottles without one come last. */
export function groupByBrand<Item extends Pick<Bottle, 'brand'>>(
  bottles: readonly Item[],
): Section<Item>[] {
  const brands = new Set(bottles.map(bottle => bottle.brand));
  const keysByBrand = new Map([...brands].map(brand => [brand, foldText(brand)]));
  return [...groupBy(bottles, bottle => getRequired(keysByBrand, bottle.brand))]
    .map(([key, items]) => ({ key, title: items[0]?.brand || 'No brand', items }))
    .sort((first, second) => Number(first.key === '') - Number(second.key === ''));
}

export function filterByStatus(bottles: Bottle[], status: StatusFilter): Bottle[] {
  return status === 'all' ? bottles : bottles.filter(bottle => bottle.status === status);
}

/** Brand keys are lowercase, so this one cannot collide with them. */
export const ALL_BRANDS_KEY = 'ALL';

/** "All brands", then each brand with its bottles. */
export function listBrandFilters(bottles: Bottle[]): [Section<Bottle>, ...Section<Bottle>[]] {
  return [{ key: ALL_BRANDS_KEY, title: 'All brands', items: bottles }, ...groupByBrand(bottles)];
}

export function filterByBrand(bottles: Bottle[], brandKey: string): Bottle[] {
  if (brandKey === ALL_BRANDS_KEY) {
    return bottles;
  }
  return groupByBrand(bottles).find(({ key }) => key === brandKey)?.items ?? [];
}
