import { buildBottle, buildRecipe } from '../test/builders';
import { layerFieldsSchema } from './layer';
import { listRecipeChanges } from './recipeChanges';

const red = buildBottle({ name: 'Red' });
const recipe = buildRecipe([[red, 1]]);

describe('listRecipeChanges', () => {
  it.each(Object.keys(layerFieldsSchema.shape))('reports a change of %s', field => {
    expect(listRecipeChanges(recipe, { ...recipe, [field]: 'changed' })).toHaveLength(1);
  });

  it.each([
    ['parts', buildRecipe([[red, 2]]), 'mix'],
    ['range', buildRecipe([[{ ...red, range: 'Air' }, 1]]), 'mix'],
    ['swatch', buildRecipe([[{ ...red, swatchHex: '#AA3030' }, 1]]), 'estimate'],
    ['water', { ...recipe, additives: [{ bottle: null, label: 'Water', parts: 1 }] }, 'additives'],
  ])('names the aspect for different %s', (_subject, current, expected) => {
    expect(listRecipeChanges(recipe, current)).toEqual([expected]);
  });

  it('ignores the stock and the id of the same paint', () => {
    const current = buildRecipe([[{ ...red, id: 'other', status: 'empty' }, 1]]);

    expect(listRecipeChanges(recipe, current)).toEqual([]);
  });
});
