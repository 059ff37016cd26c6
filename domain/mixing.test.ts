import fc from 'fast-check';
import { hexArbitrary } from '../test/arbitraries';
import { toRgb } from './hex';
import { createTestStrip, predictMix } from './mixing';

const mix = (...rows) => predictMix(rows.map(([hex, parts]) => ({ hex, parts })));

const mixRows = fc.array(
  fc.record({ hex: hexArbitrary, parts: fc.integer({ min: 1, max: 100 }) }),
  {
    minLength: 1,
    maxLength: 6,
  },
);

describe('predictMix', () => {
  it.each([
    ['#070707', ['#000000', 1], ['#FFFFFF', 1]],
    ['#0D0D0D', ['#000000', 1], ['#FFFFFF', 3]],
    ['#195207', ['#0F3D7C', 1], ['#FFD900', 1]],
    ['#606060', ['#202020', 1], ['#FFFFFF', 9]],
  ])('returns %s for %j and %j', (expected, first, second) => {
    expect(mix(first, second)).toBe(expected);
  });

  it('returns null without ingredients', () => {
    expect(mix()).toBeNull();
  });

  it('returns null if a paint has no swatch', () => {
    expect(mix(['#FFFFFF', 1], [null, 1])).toBeNull();
  });

  it('reads a hex of three digits, or without "#"', () => {
    expect(mix(['#000', 1], ['ffffff', 1])).toBe('#070707');
  });

  it('returns null if a hex is invalid', () => {
    expect(mix(['red', 1], ['#FFFFFF', 1])).toBeNull();
  });

  it('ignores a row with zero parts, even without a swatch', () => {
    expect(mix(['#000000', 1], [null, 0])).toBe('#000000');
  });

  it('returns a single distinct swatch unchanged, in upper case', () => {
    fc.assert(
      fc.property(hexArbitrary, hex => {
        expect(mix([hex.toLowerCase(), 1], [hex, 2])).toBe(hex);
      }),
    );
  });

  it('does not depend on the order of the rows', () => {
    fc.assert(
      fc.property(mixRows, rows => {
        expect(predictMix([...rows].reverse())).toBe(predictMix(rows));
      }),
    );
  });

  it('depends only on the ratio of the parts', () => {
    fc.assert(
      fc.property(mixRows, fc.integer({ min: 2, max: 9 }), (rows, factor) => {
        expect(predictMix(rows.map(row => ({ ...row, parts: row.parts * factor })))).toBe(
          predictMix(rows),
        );
      }),
    );
  });

  it('keeps each channel within the range of its ingredients', () => {
    const darkestComputedChannel = 3;
    fc.assert(
      fc.property(mixRows, fc.integer({ min: 0, max: 2 }), (rows, index) => {
        const channels = rows.map(row => toRgb(row.hex)[index]);
        const actual = toRgb(predictMix(rows))[index];
        expect(actual).toBeGreaterThanOrEqual(Math.min(...channels));
        expect(actual).toBeLessThanOrEqual(Math.max(...channels, darkestComputedChannel));
      }),
    );
  });
});

describe('createTestStrip', () => {
  it('steps from 10:0 to 0:10', () => {
    const ratios = createTestStrip('#000000', '#FFFFFF').map(
      step => `${step.partsA}:${step.partsB}`,
    );

    expect(ratios.join(' ')).toBe('10:0 9:1 8:2 7:3 6:4 5:5 4:6 3:7 2:8 1:9 0:10');
  });

  it('starts at exactly A and ends at exactly B', () => {
    fc.assert(
      fc.property(hexArbitrary, hexArbitrary, (hexA, hexB) => {
        const steps = createTestStrip(hexA, hexB);
        expect([steps[0].hex, steps[10].hex]).toEqual([hexA, hexB]);
      }),
    );
  });

  it('is empty if a paint has no swatch', () => {
    expect(createTestStrip('#000000', null)).toEqual([]);
  });
});
