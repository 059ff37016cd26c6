import fc from 'fast-check';
import { hexArbitrary } from '../test/arbitraries';
import { getIds, sumBy } from './collections';
import { getColorDistance } from './colorDistance';
import { findMixes } from './mixFinder';
import { predictMix } from './mixing';
import { getGreatestCommonDivisor } from './numbers';

const RED = '#B04038';
const ORANGE = '#C87040';
const PLUM = '#905060';

/** Each bottle's id is its hex. */
const toBottles = hexes => hexes.map(hex => ({ id: hex, hex }));
const predictHex = rows => predictMix(rows.map(({ id, parts }) => ({ hex: id, parts })));

function assertForAnyQuery(checkMixes) {
  const inventories = fc.uniqueArray(hexArbitrary, { minLength: 1, maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(hexArbitrary, inventories, (targetHex, hexes) => {
      checkMixes(findMixes(targetHex, toBottles(hexes)), targetHex, hexes);
    }),
    { numRuns: 30 },
  );
}

test('an empty inventory has no mixes', () => {
  expect(findMixes(RED, [])).toEqual([]);
});

test('an invalid target has no mixes', () => {
  expect(findMixes('red', toBottles([RED]))).toEqual([]);
});

test('a target may have three digits', () => {
  expect(findMixes('#f00', toBottles(['#0000FF', '#FF0000']))[0].hex).toBe('#FF0000');
});

test('a bottle of the target color comes first, alone', () => {
  const [best] = findMixes(RED, toBottles([ORANGE, RED, PLUM]));

  expect(best).toEqual({ hex: RED, ingredients: [{ id: RED, parts: 1 }] });
});

test.each([
  [
    [
      { id: RED, parts: 2 },
      { id: ORANGE, parts: 1 },
    ],
  ],
  [
    [
      { id: ORANGE, parts: 2 },
      { id: PLUM, parts: 1 },
      { id: RED, parts: 1 },
    ],
  ],
])('finds the bottles that the target was mixed from: %j', ingredients => {
  const targetHex = predictHex(ingredients);

  const [best] = findMixes(targetHex, toBottles([PLUM, ORANGE, RED, '#203D7C']));

  expect(getIds(best.ingredients).sort()).toEqual(getIds(ingredients).sort());
  expect(getColorDistance(targetHex, best.hex)).toBeLessThan(2);
});

test('prefers one bottle to a mix that is barely nearer', () => {
  const [best] = findMixes('#818181', toBottles(['#808080', '#828282']));

  expect(best.ingredients).toHaveLength(1);
});

test('prefers a near bottle to a mix that only the estimate puts on target', () => {
  const targetHex = predictHex([
    { id: '#202020', parts: 1 },
    { id: '#FFFFFF', parts: 9 },
  ]);

  const [best] = findMixes(targetHex, toBottles(['#202020', '#FFFFFF', '#645E60']));

  expect(best.ingredients[0].id).toBe('#645E60');
});

test('returns the nearest answer when the target is out of reach', () => {
  const [best] = findMixes('#FFFFFF', toBottles(['#000000', '#404040']));

  expect(best).toEqual({ hex: '#404040', ingredients: [{ id: '#404040', parts: 1 }] });
});

test('many bottles of one color do not displace other candidates', () => {
  const whites = Array.from({ length: 500 }, (_, index) => ({ id: `${index}`, hex: '#FFFFFF' }));

  const [best] = findMixes('#F0F0F0', [...whites, { id: 'gray', hex: '#D8D8D8' }]);

  expect(getIds(best.ingredients)).toEqual(['0', 'gray']);
});

test('finds the bottle of the target color in a large inventory', () => {
  const hexes = fc.sample(hexArbitrary, 2000);

  const [best] = findMixes(RED, toBottles([...hexes, RED]));

  expect(best.ingredients).toEqual([{ id: RED, parts: 1 }]);
});

test('every mix has one to three different bottles', () => {
  assertForAnyQuery(mixes => {
    for (const { ingredients } of mixes) {
      expect([1, 2, 3]).toContain(ingredients.length);
      expect(new Set(getIds(ingredients)).size).toBe(ingredients.length);
    }
  });
});

test('parts are whole, in lowest terms, and sum to at most 10', () => {
  assertForAnyQuery(mixes => {
    for (const { ingredients } of mixes) {
      const parts = ingredients.map(row => row.parts);
      expect(parts.every(value => Number.isInteger(value) && value > 0)).toBe(true);
      expect(parts.reduce(getGreatestCommonDivisor)).toBe(1);
      expect(sumBy(parts, value => value)).toBeLessThanOrEqual(10);
    }
  });
});

test('every hex is the estimate of predictMix', () => {
  assertForAnyQuery(mixes => {
    expect(mixes.map(mix => mix.hex)).toEqual(mixes.map(mix => predictHex(mix.ingredients)));
  });
});

test('no mix contains all the bottles of a better one', () => {
  assertForAnyQuery(mixes => {
    const idLists = mixes.map(mix => getIds(mix.ingredients));
    idLists.forEach((ids, index) => {
      for (const betterIds of idLists.slice(0, index)) {
        expect(ids).toEqual(expect.not.arrayContaining(betterIds));
      }
    });
  });
});

test('the best mix is never farther than the nearest bottle', () => {
  assertForAnyQuery(([best], targetHex, hexes) => {
    const bottleDistance = Math.min(...hexes.map(hex => getColorDistance(targetHex, hex)));

    expect(getColorDistance(targetHex, best.hex)).toBeLessThanOrEqual(bottleDistance);
  });
});
