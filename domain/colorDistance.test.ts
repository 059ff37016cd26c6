import fc from 'fast-check';
import { hexArbitrary } from '../test/arbitraries';
import { describeDistance, findNearestByColor, getColorDistance } from './colorDistance';

describe('getColorDistance', () => {
  test.each([
    ['#9A2020', '#9a2020', 0],
    ['#000000', '#FFFFFF', 100],
    ['#FF0000', '#00FF00', 86.6],
    ['#FF0000', '#0000FF', 52.9],
  ])('%s and %s are %d apart', (hexA, hexB, expected) => {
    expect(getColorDistance(hexA, hexB)).toBeCloseTo(expected, 1);
  });
});

describe('findNearestByColor', () => {
  test('equals sorting every item by distance', () => {
    const hexes = fc.array(hexArbitrary, { maxLength: 150, size: 'max' });
    fc.assert(
      fc.property(hexArbitrary, hexes, fc.integer({ min: 1, max: 8 }), (target, items, count) => {
        const expected = items
          .map(hex => ({ item: hex, distance: getColorDistance(target, hex) }))
          .sort((first, second) => first.distance - second.distance)
          .slice(0, count);

        expect(findNearestByColor(target, items, hex => hex, count)).toEqual(expected);
      }),
    );
  });

  test('skips items without a color', () => {
    const nearest = findNearestByColor('#000000', [null, '#FFFFFF'], hex => hex, 2);

    expect(nearest.map(({ item }) => item)).toEqual(['#FFFFFF']);
  });
});

test.each([
  [0, 'Very close'],
  [2, 'Fairly close'],
  [5, 'Slightly different'],
  [5.1, 'Clearly different'],
  [40, 'Very different'],
])('a distance of %d reads "%s"', (distance, expected) => {
  expect(describeDistance(distance)).toBe(expected);
});
