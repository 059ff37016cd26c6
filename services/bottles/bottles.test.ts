import { addBottle, addScheme, buildBottle, buildRecipe } from '../../test/builders';
import { createTestContext, readRows } from '../../test/testContext';
import { formatMix } from '../../domain/recipeLines';
import { findSchemeDetail } from '../schemes/schemes';
import { addPaints, deleteBottle, listBottles, replaceBottleInLayers, saveBottle } from './bottles';

let context, black, white, scheme, layers;

const readMixes = async () => (await findSchemeDetail(context, scheme.id)).layers.map(formatMix);
const readEstimates = async () =>
  (await readRows(context, 'layers')).map(layer => layer.predictedHex);

beforeEach(async () => {
  context = await createTestContext();
  black = await addBottle(context, { name: 'Black', swatchHex: '#000000' });
  white = await addBottle(context, { name: 'White', swatchHex: '#FFFFFF' });
  ({ scheme, layers } = await addScheme(context, [
    buildRecipe([
      [black, 1],
      [white, 1],
    ]),
    buildRecipe([[black, 1]]),
    buildRecipe([[white, 2]], { additives: [{ bottle: black, label: '', parts: 1 }] }),
  ]));
});

describe('saveBottle', () => {
  it('recomputes every layer that uses a changed swatch', async () => {
    await saveBottle(context, { bottleId: black.id, fields: { ...black, swatchHex: null } });

    expect(await readEstimates()).toEqual([null, null, '#FFFFFF']);
  });

  it('refuses a second bottle with the same brand, range and name', async () => {
    await expect(addBottle(context, { name: ' BLÄCK ' })).rejects.toThrow('You already have');
  });

  it('qualifies a name in recipes once another range shares it', async () => {
    await addBottle(context, { name: 'Black', range: 'Air' });

    expect((await readMixes())[1]).toBe('Black (Citadel Base)');
  });

  it('stores SQL in a name as text', async () => {
    const name = "'); DROP TABLE bottles; --";
    await addBottle(context, { name });

    expect((await listBottles(context)).map(bottle => bottle.name)).toEqual([
      name,
      'Black',
      'White',
    ]);
  });
});

describe('deleteBottle', () => {
  it('removes its paint and additive rows', async () => {
    await deleteBottle(context, { bottleId: black.id });

    expect(await readMixes()).toEqual(['White', '', 'White']);
  });

  it('recomputes the estimates', async () => {
    await deleteBottle(context, { bottleId: black.id });

    expect(await readEstimates()).toEqual(['#FFFFFF', null, '#FFFFFF']);
  });

  it('gives its rows to a replacement', async () => {
    const replacement = await addBottle(context, { name: 'Coal' });

    await deleteBottle(context, { bottleId: black.id, replacement });

    expect(await readMixes()).toEqual(['1 Coal + 1 White', 'Coal', '2 White + 1 Coal']);
  });
});

describe('replaceBottleInLayers', () => {
  it('changes only the given layer', async () => {
    const substitutes = [{ bottle: white, parts: 1 }];

    await replaceBottleInLayers(context, {
      bottleId: black.id,
      substitutes,
      layerFilter: { id: layers[1].id },
    });

    expect(await readMixes()).toEqual(['1 Black + 1 White', 'White', '2 White + 1 Black']);
  });

  it('leaves other schemes unchanged', async () => {
    const other = await addScheme(context, [buildRecipe([[black, 1]])]);
    const substitutes = [{ bottle: white, parts: 1 }];

    await replaceBottleInLayers(context, {
      bottleId: black.id,
      substitutes,
      layerFilter: { schemeId: scheme.id },
    });

    expect(await findSchemeDetail(context, other.scheme.id)).toEqual(other);
  });
});

describe('addPaints', () => {
  it('returns a bottle for each paint, in order', async () => {
    const paints = [buildBottle({ name: 'Zandri Dust' }), black];

    const bottles = await addPaints(context, { paints, status: 'owned' });

    expect(bottles.map(bottle => bottle.name)).toEqual(['Zandri Dust', 'Black']);
  });

  it('leaves an existing bottle unchanged', async () => {
    await addPaints(context, { paints: [{ ...black, swatchHex: '#202020' }], status: 'wishlist' });

    expect(await listBottles(context)).toEqual([black, white]);
  });

  it('gives a wishlist paint a quantity of 0', async () => {
    const bottles = await addPaints(context, { paints: [buildBottle()], status: 'wishlist' });

    expect(bottles).toMatchObject([{ status: 'wishlist', quantity: 0 }]);
  });
});
