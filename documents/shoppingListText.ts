import { formatPaintOrigin } from '../domain/bottle';
import { type ShoppingItem, formatProjectNeed, groupShoppingItems } from '../domain/shoppingList';
import { formatEnumLabel, joinDetails } from '../domain/text';

function formatItem(item: ShoppingItem): string {
  const { name, status, projectNames } = item;
  const details = [
    formatPaintOrigin(item),
    formatEnumLabel(status),
    formatProjectNeed(projectNames),
  ];
  return `[ ] ${joinDetails(name, ...details)}`;
}

/** A plain-text checklist, in the order of the To buy screen. */
export function formatShoppingList(items: readonly ShoppingItem[]): string {
  const sections = groupShoppingItems(items).map(section =>
    [section.title, ...section.items.map(formatItem)].join('\n'),
  );
  return `${['Paints to buy', ...sections].join('\n\n')}\n`;
}
