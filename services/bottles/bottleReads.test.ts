import { addBottle, addScheme, buildRecipe } from '../../test/builders';
import { createTestContext } from '../../test/testContext';
import { listBottleUsages, listBrandRanges } from './bottleReads';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

it('names the scheme and layer of each use as a paint or an additive', async () => {
  const bottle = await addBottle(context);
  await addScheme(context, [
    buildRecipe([[bottle, 1]], { area: 'Cloak' }),
    buildRecipe(),
    buildRecipe([], { title: 'Tint', additives: [{ bottle, label: '', parts: null }] }),
  ]);

  expect(await listBottleUsages(context, bottle.id)).toMatchObject([
    { schemeName: 'Crimson cloaks', layerTitle: 'Basecoat · Cloak', layerNumber: 1 },
    { schemeName: 'Crimson cloaks', layerTitle: 'Tint', layerNumber: 3 },
  ]);
});

it('lists the range with the most bottles first', async () => {
  for (const range of ['Base', 'Layer', 'Layer']) {
    await addBottle(context, { range });
  }

  expect((await listBrandRanges(context)).map(row => row.range)).toEqual(['Layer', 'Base']);
});
