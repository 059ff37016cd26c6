import fc from 'fast-check';
import { findExactTarget, isRatioExact, scaleMix } from './scaling';

const sum = values => values.reduce((total, value) => total + value, 0);

const target = fc.integer({ min: 8, max: 500 });
const lossInHundredths = fc.integer({ min: 0, max: 10_000 });
const partsList = fc.array(
  fc.integer({ min: 1, max: 99_900 }).map(hundredths => hundredths / 100),
  { minLength: 1, maxLength: 8 },
);

describe('scaleMix', () => {
  it.each([
    [30, 10, [2, 1], [22, 11]],
    [50, 10, [2, 1], [37, 18]],
    [30, 10, [1, 1], [16, 17]],
    [6, 0, [2.1, 0.7], [4, 2]],
    [10, 0, [20, 1], [9, 1]],
    [6, 0, [1, 1, 1, 1], [1, 1, 2, 2]],
    [5, 10, [1, 1, 2], [2, 2, 2]],
    [21, 0, [1.1, 1], [11, 10]],
  ])('splits %d drops with %d%% loss and parts %j into %j', (targetDrops, loss, parts, drops) => {
    expect(scaleMix(targetDrops, loss, parts)).toEqual({ total: sum(drops), drops });
  });

  it.each([0, 501, 2.5, NaN])('refuses a target of %d', targetDrops => {
    expect(scaleMix(targetDrops, 10, [1])).toEqual({
      error: 'Enter a whole number from 1 to 500.',
    });
  });

  it.each([-1, 100.01, NaN])('refuses a loss of %d', loss => {
    expect(scaleMix(30, loss, [1]).error).toContain('from 0 to 100');
  });

  it.each([[[]], [[0]], [[1, -1]], [[1.005]]])('refuses the parts %j', parts => {
    expect(scaleMix(30, 10, parts)).toEqual({ error: expect.any(String) });
  });

  it('names the smallest target that gives every row a drop', () => {
    expect(scaleMix(1, 10, [1, 1, 1, 1]).error).toContain('at least 3');
  });

  it('computes the total without floating-point error', () => {
    fc.assert(
      fc.property(target, lossInHundredths, (targetDrops, loss) => {
        const expected = (BigInt(targetDrops) * BigInt(10_000 + loss) + 9999n) / 10_000n;
        expect(scaleMix(targetDrops, loss / 100, [1]).total).toBe(Number(expected));
      }),
    );
  });

  it('distributes exactly the total', () => {
    fc.assert(
      fc.property(target, lossInHundredths, partsList, (targetDrops, loss, parts) => {
        const { total, drops } = scaleMix(targetDrops, loss / 100, parts);
        expect(sum(drops)).toBe(total);
      }),
    );
  });

  it('gives every row at least one whole drop', () => {
    fc.assert(
      fc.property(target, partsList, (targetDrops, parts) => {
        const { drops } = scaleMix(targetDrops, 0, parts);
        expect(drops.filter(count => Number.isInteger(count) && count >= 1)).toHaveLength(
          parts.length,
        );
      }),
    );
  });
});

describe('isRatioExact', () => {
  it.each([
    [33, [2, 1], true],
    [6, [1, 1, 2], false],
    [8, [2.1, 0.7], true],
  ])('for %d drops and parts %j is %s', (total, parts, expected) => {
    expect(isRatioExact(total, parts)).toBe(expected);
  });
});

describe('findExactTarget', () => {
  it('returns the next target that keeps the ratio', () => {
    expect(findExactTarget(30, 10, [1, 3, 1])).toEqual({
      target: 31,
      total: 35,
      drops: [7, 21, 7],
    });
  });

  it('returns null when that target is far away', () => {
    expect(findExactTarget(10, 0, [40, 1])).toBeNull();
  });

  it('never exceeds the largest valid target', () => {
    expect(findExactTarget(500, 0, [2, 1])).toBeNull();
  });
});
