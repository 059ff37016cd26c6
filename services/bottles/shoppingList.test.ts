import { addBottle } from '../../test/builders';
import {
  addMiniature,
  addUnitWithScheme,
  countModels,
  editLayer,
  tickStep,
} from '../../test/projectBuilders';
import { createTestContext } from '../../test/testContext';
import { updateMiniature } from '../projects/miniatures';
import { setBottleStock } from './bottles';
import { listShoppingItems, shareShoppingList } from './shoppingList';

let context, black, scheme, layers, unit;

const readProjectNames = async bottle =>
  (await listShoppingItems(context)).find(item => item.id === bottle.id).projectNames;

beforeEach(async () => {
  context = await createTestContext();
  ({ black, scheme, layers, unit } = await addUnitWithScheme(context));
  await setBottleStock(context, { id: black.id, status: 'empty', quantity: 0 });
});

it('lists low, empty and wishlist bottles', async () => {
  await addBottle(context, { name: 'Amber', status: 'low' });
  await addBottle(context, { name: 'Cyan', status: 'wishlist' });

  const items = await listShoppingItems(context);

  expect(items.map(item => item.name)).toEqual(['Amber', 'Black', 'Cyan']);
});

it('names a project once, however many of its steps need the bottle', async () => {
  await addMiniature(context, { projectId: unit.projectId, schemeId: scheme.id });

  expect(await readProjectNames(black)).toEqual(['Crimson Watch']);
});

it('ignores steps that are done', async () => {
  await tickStep(context, unit, 1);
  await tickStep(context, unit, 2);

  expect(await readProjectNames(black)).toEqual([]);
});

it('ignores a finished miniature', async () => {
  await updateMiniature(context, { miniatureId: unit.id, fields: { status: 'done' } });

  expect(await readProjectNames(black)).toEqual([]);
});

describe.each(['ingredients', 'additives'])('a bottle among the %s of a layer', rowKind => {
  let bottle;

  const addBottleToLayer = () =>
    editLayer(context, layers[0], { [rowKind]: [{ bottle, label: '', parts: 1 }] });

  beforeEach(async () => {
    bottle = await addBottle(context, { status: 'low' });
  });

  it('is needed by a step that follows the layer', async () => {
    await addBottleToLayer();

    expect(await readProjectNames(bottle)).toEqual(['Crimson Watch']);
  });

  it('is still needed by a started step after the layer drops it', async () => {
    await addBottleToLayer();
    await countModels(context, unit, 0, 3);
    await editLayer(context, layers[0], {});

    expect(await readProjectNames(bottle)).toEqual(['Crimson Watch']);
  });

  it('is not needed by a step that was started without it', async () => {
    await countModels(context, unit, 0, 3);
    await addBottleToLayer();

    expect(await readProjectNames(bottle)).toEqual([]);
  });
});

it('shares needed bottles first, then the rest by brand', async () => {
  await addBottle(context, { brand: 'AK', range: '', code: '11001', name: 'White', status: 'low' });

  await shareShoppingList(context);

  expect(context.platform.share.sharedFiles[0].text.split('\n')).toEqual([
    'Paints to buy',
    '',
    'Needed for projects',
    '[ ] Black · Citadel · Base · Empty · For Crimson Watch',
    '',
    'AK',
    '[ ] White · AK · 11001 · Low',
    '',
  ]);
});
