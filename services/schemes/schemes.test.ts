import { MAX_LAYER_COUNT } from '../../domain/scheme';
import { addBottle, addScheme, buildRecipe } from '../../test/builders';
import { createTestContext, readAllTables, readRows } from '../../test/testContext';
import { saveBottle } from '../bottles/bottles';
import {
  appendLayers,
  deleteLayer,
  duplicateLayer,
  listLayerSuggestions,
  moveLayer,
  saveLayer,
} from './layers';
import { deleteScheme, duplicateScheme, findSchemeDetail, listSchemes } from './schemes';

let context, red, white, scheme, layers;

const readOrder = async () =>
  (await readRows(context, 'layers')).map(layer => `${layer.position} ${layer.title}`);
const saveFirstLayer = recipe =>
  saveLayer(context, { schemeId: scheme.id, layerId: layers[0].id, recipe });

beforeEach(async () => {
  context = await createTestContext();
  red = await addBottle(context, { swatchHex: '#9A2020' });
  white = await addBottle(context, { swatchHex: '#FFFFFF' });
  const additives = [{ bottle: null, label: 'Water', parts: 1 }];
  ({ scheme, layers } = await addScheme(context, [
    buildRecipe([[red, 2]], {
      title: 'A',
      area: 'Trim',
      additives,
      targetDrops: 30,
      lossPercent: 10,
    }),
    buildRecipe([[white, 1]], { title: 'B', area: 'Wings' }),
    buildRecipe([], { title: 'C', area: 'Wings' }),
  ]));
});

describe('saveLayer', () => {
  it('stores the scaled total beside the target', () => {
    expect(layers[0]).toMatchObject({ targetDrops: 30, scaledTotalDrops: 33 });
  });

  it('appends a new layer once when it is saved twice', async () => {
    const input = { schemeId: scheme.id, layerId: 'new', recipe: buildRecipe([], { title: 'D' }) };

    await Promise.all([saveLayer(context, input), saveLayer(context, input)]);

    expect(await readOrder()).toEqual(['0 A', '1 B', '2 C', '3 D']);
  });

  it('estimates from the stored swatch, not from the copy in the draft', async () => {
    await saveBottle(context, { bottleId: red.id, fields: { ...red, swatchHex: '#112233' } });

    await saveFirstLayer(buildRecipe([[red, 1]]));

    expect((await readRows(context, 'layers'))[0].predictedHex).toBe('#112233');
  });

  it('refuses invalid parts and changes nothing', async () => {
    const tablesBefore = await readAllTables(context);

    await expect(saveFirstLayer(buildRecipe([[red, 0]]))).rejects.toThrow('from 0.01');

    expect(await readAllTables(context)).toEqual(tablesBefore);
  });
});

describe('layer order', () => {
  it('moves a layer', async () => {
    await moveLayer(context, { layerId: layers[0].id, toIndex: 2 });

    expect(await readOrder()).toEqual(['0 B', '1 C', '2 A']);
  });

  it('inserts a duplicate directly after its original', async () => {
    await duplicateLayer(context, layers[0].id);

    expect(await readOrder()).toEqual(['0 A', '1 A', '2 B', '3 C']);
  });

  it('closes the gap that a deletion leaves', async () => {
    await deleteLayer(context, layers[1].id);

    expect(await readOrder()).toEqual(['0 A', '1 C']);
  });

  it('refuses more layers than the limit', async () => {
    const recipes = Array(MAX_LAYER_COUNT).fill(buildRecipe());

    await expect(appendLayers(context, { schemeId: scheme.id, recipes })).rejects.toThrow(
      'at most 200 layers',
    );
  });
});

describe('schemes', () => {
  it('lists each estimate in layer order', async () => {
    expect((await listSchemes(context))[0].predictedHexes).toEqual(['#9A2020', '#FFFFFF', null]);
  });

  it('duplicates layers, rows and saved scaling', async () => {
    const copy = await duplicateScheme(context, scheme.id);

    const expectedLayers = layers.map(layer => ({
      ...layer,
      id: expect.not.stringMatching(layer.id),
      schemeId: copy.id,
    }));
    expect((await findSchemeDetail(context, copy.id)).layers).toEqual(expectedLayers);
  });

  it('deletes the layers and their rows with the scheme', async () => {
    await deleteScheme(context, scheme.id);

    expect(await readAllTables(context)).toMatchObject({
      schemes: [],
      layers: [],
      ingredients: [],
      additives: [],
    });
  });

  it('suggests earlier areas, most used first', async () => {
    expect(await listLayerSuggestions(context)).toEqual({ areas: ['Wings', 'Trim'], brushes: [] });
  });
});
