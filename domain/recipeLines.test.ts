import { buildBottle, buildRecipe } from '../test/builders';
import { formatDrops, formatMix, getRecipeLines } from './recipeLines';

const smoke = buildBottle({ name: 'Smoke' });
const water = { bottle: null, label: 'Water', parts: 2 };
const sand = { bottle: null, label: 'Sand', parts: null };

describe('formatMix', () => {
  it('omits the parts of the only measured row', () => {
    expect(formatMix(buildRecipe([[smoke, 3]], { additives: [sand] }))).toBe('Smoke + Sand');
  });

  it('lists paints before additives', () => {
    expect(formatMix(buildRecipe([[smoke, 1]], { additives: [water] }))).toBe('1 Smoke + 2 Water');
  });
});

describe('getRecipeLines', () => {
  it('gives drops to measured rows only', () => {
    const recipe = buildRecipe([[smoke, 1]], {
      additives: [sand, water],
      targetDrops: 30,
      lossPercent: 10,
    });

    expect(getRecipeLines(recipe).map(line => line.drops)).toEqual([11, null, 22]);
  });

  it('gives no drops when the saved target is smaller than the row count', () => {
    const recipe = buildRecipe([[smoke, 1]], {
      additives: [water],
      targetDrops: 1,
      lossPercent: 0,
    });

    expect(getRecipeLines(recipe).map(line => line.drops)).toEqual([null, null]);
  });
});

describe('formatDrops', () => {
  it.each([
    [1, 'drops', '1 drop'],
    [7, 'drops', '7 drops'],
    [7, 'Tropfen', '7 Tropfen'],
  ])('formats %d with the label %s as %s', (count, label, expected) => {
    expect(formatDrops(count, label)).toBe(expected);
  });
});
