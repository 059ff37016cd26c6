import { MAX_QUANTITY } from './bottle';
import { formatProjectNeed, getStockAfterPurchase } from './shoppingList';

it.each([
  ['empty', 0, 1],
  ['wishlist', 1, 1],
  ['low', 1, 2],
  ['low', MAX_QUANTITY, MAX_QUANTITY],
])('a purchase takes status %s and quantity %i to owned and %i', (status, quantity, expected) => {
  expect(getStockAfterPurchase({ status, quantity })).toEqual({
    status: 'owned',
    quantity: expected,
  });
});

it('counts the projects beyond maxNameCount', () => {
  expect(formatProjectNeed(['Orcs', 'Elves', 'Dwarves'], 2)).toBe('For Orcs, Elves and 1 more');
});
