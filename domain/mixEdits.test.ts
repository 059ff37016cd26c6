import { buildBottle, buildRecipe } from '../test/builders';
import { replaceIngredients, substituteBottle } from './mixEdits';
import { formatMix } from './recipeLines';

const [red, bone, blue] = ['Red', 'Bone', 'Blue'].map(name => buildBottle({ name }));
const buildIngredients = (...paints) => buildRecipe(paints).ingredients;
const buildDilutedRecipe = (paints, waterParts) =>
  buildRecipe(paints, { additives: [{ bottle: null, label: 'Water', parts: waterParts }] });

describe('replaceIngredients', () => {
  it('keeps the dilution, to two decimals', () => {
    const mix = replaceIngredients(
      buildDilutedRecipe([[red, 3]], 1),
      buildIngredients([red, 7], [bone, 3]),
    );

    expect(formatMix(mix)).toBe('7 Red + 3 Bone + 3.33 Water');
  });

  it('keeps at least 0.01 parts of an additive', () => {
    const mix = replaceIngredients(
      buildDilutedRecipe([[red, 900]], 0.01),
      buildIngredients([bone, 10]),
    );

    expect(formatMix(mix)).toBe('10 Bone + 0.01 Water');
  });

  it('keeps the dilution when an additive would exceed the parts limit', () => {
    const mix = replaceIngredients(
      buildDilutedRecipe([[red, 1]], 200),
      buildIngredients([red, 6], [bone, 4]),
    );

    expect(formatMix(mix)).toBe('0.3 Red + 0.2 Bone + 100 Water');
  });

  it('drops a paint with zero parts', () => {
    const mix = replaceIngredients(buildRecipe(), buildIngredients([red, 10], [bone, 0]));

    expect(mix.ingredients).toEqual([{ bottle: red, parts: 10 }]);
  });

  it('leaves an unmeasured additive unmeasured', () => {
    const mix = replaceIngredients(
      buildDilutedRecipe([[red, 1]], null),
      buildIngredients([bone, 10]),
    );

    expect(mix.additives[0].parts).toBeNull();
  });
});

describe('substituteBottle', () => {
  it('gives a single substitute the same parts', () => {
    const mix = substituteBottle(
      buildRecipe([
        [red, 1.5],
        [bone, 3],
      ]),
      red.id,
      buildIngredients([blue, 1]),
    );

    expect(formatMix(mix)).toBe('1.5 Blue + 3 Bone');
  });

  it('multiplies the mix to keep whole parts', () => {
    const mix = substituteBottle(
      buildDilutedRecipe([[red, 2]], 1),
      red.id,
      buildIngredients([blue, 2], [bone, 1]),
    );

    expect(formatMix(mix)).toBe('4 Blue + 2 Bone + 3 Water');
  });

  it('keeps the ratio of substitutes for an unmeasured additive', () => {
    const recipe = buildRecipe([], { additives: [{ bottle: red, label: '', parts: null }] });

    const mix = substituteBottle(recipe, red.id, buildIngredients([blue, 2], [bone, 1]));

    expect(formatMix(mix)).toBe('2 Blue + 1 Bone');
  });

  it('merges a substitute that the mix already has', () => {
    const mix = substituteBottle(
      buildRecipe([
        [red, 2],
        [bone, 3],
      ]),
      red.id,
      buildIngredients([blue, 1], [bone, 1]),
    );

    expect(formatMix(mix)).toBe('1 Blue + 4 Bone');
  });
});
