import { type Bottle, type BottleStatus, MAX_QUANTITY } from './bottle';
import { type Section, groupByBrand } from './inventory';

export const SHOPPING_STATUSES: readonly BottleStatus[] = ['low', 'empty', 'wishlist'];

export interface ShoppingItem extends Bottle {
  /** The projects whose unfinished miniatures need the bottle. */
  projectNames: string[];
}

/** What projects need comes first, and the rest follows by brand. */
export function groupShoppingItems(items: readonly ShoppingItem[]): Section<ShoppingItem>[] {
  const neededItems = items.filter(item => item.projectNames.length > 0);
  const brandSections = groupByBrand(items.filter(item => item.projectNames.length === 0));
  // Brand keys are lowercase, so this one cannot collide with them.
  const neededSection = { key: 'NEEDED', title: 'Needed for projects', items: neededItems };
  return neededItems.length > 0 ? [neededSection, ...brandSections] : brandSections;
}

/** "For Crimson Watch, Marsh Goblins and 3 more", or empty if no project needs the item. */
export function formatProjectNeed(
  projectNames: readonly string[],
  maxNameCount = Infinity,
): string {
  if (projectNames.length === 0) {
    return '';
  }
  const names = projectNames.slice(0, maxNameCount).join(', ');
  const omittedCount = projectNames.length - maxNameCount;
  return omittedCount > 0 ? `For ${names} and ${omittedCount} more` : `For ${names}`;
}

/** A new bottle joins a low one, and replaces an empty or wished-for one. */
export function getStockAfterPurchase({
  status,
  quantity,
}: Pick<Bottle, 'status' | 'quantity'>): Pick<Bottle, 'status' | 'quantity'> {
  return { status: 'owned', quantity: status === 'low' ? Math.min(quantity + 1, MAX_QUANTITY) : 1 };
}
