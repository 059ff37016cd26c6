import { getPaintKey, getStatusAfterQuantityChange } from './bottle';

describe('getStatusAfterQuantityChange', () => {
  it.each([
    ['owned', 1, 0, 'empty'],
    ['low', 2, 0, 'empty'],
    ['wishlist', 1, 0, 'wishlist'],
    ['empty', 0, 1, 'owned'],
    ['wishlist', 0, 1, 'wishlist'],
    ['low', 1, 2, 'low'],
    ['empty', 1, 2, 'empty'],
    ['owned', 0, 0, 'owned'],
  ])('takes a %s bottle from %d to %d as %s', (status, quantity, newQuantity, expected) => {
    expect(getStatusAfterQuantityChange({ status, quantity }, newQuantity)).toBe(expected);
  });
});

describe('getPaintKey', () => {
  const getKeyForName = name => getPaintKey({ brand: 'Citadel', range: 'Base', name });

  it('ignores case, spacing, Latin accents and apostrophe style', () => {
    expect(getKeyForName(' BUGMÁN’S  glow')).toBe(getKeyForName("Bugman's Glow"));
  });

  it('keeps the marks that distinguish letters in other scripts', () => {
    expect(getKeyForName('バフ')).not.toBe(getKeyForName('パフ'));
  });
});
