import { listRecipeChanges } from '../../domain/recipeChanges';
import { addBottle } from '../../test/builders';
import {
  addMiniature,
  addUnitWithScheme,
  editLayer,
  readStepTitles,
  readSteps,
} from '../../test/projectBuilders';
import { createTestContext, readAllTables, readRows } from '../../test/testContext';
import { deleteBottle, listBottles, saveBottle } from '../bottles/bottles';
import { addTypedStep, moveTypedStep } from '../brushSteps/typedSteps';
import { findMiniatureDetail, updateMiniature } from './miniatures';
import { paintAnother } from './paintAnother';

let context, red, scheme, layers, unit;

const paintCopy = (source, fields = {}) =>
  paintAnother(context, {
    miniatureId: unit.id,
    source,
    fields: { ...unit, name: 'Reinforcements', ...fields },
  });

beforeEach(async () => {
  context = await createTestContext();
  ({ red, scheme, layers, unit } = await addUnitWithScheme(context));
  await addTypedStep(context, { miniatureId: unit.id, text: 'Glue' });
  await moveTypedStep(context, { stepId: (await readSteps(context, unit))[3].id, toIndex: 1 });
  await updateMiniature(context, { miniatureId: unit.id, fields: { status: 'done' } });
  await editLayer(context, layers[0], { title: 'Edited' });
});

describe('from the current scheme', () => {
  it('shares the scheme', async () => {
    expect((await paintCopy('currentScheme')).schemeId).toBe(scheme.id);
  });

  it('has today’s recipes and the typed steps', async () => {
    const copy = await paintCopy('currentScheme');

    expect(await readStepTitles(context, copy)).toEqual(['Edited', 'Glue', 'Shade', 'Edge']);
  });
});

describe('from the record as painted', () => {
  it('has the frozen recipes and the typed steps', async () => {
    const copy = await paintCopy('paintedRecord');

    expect(await readStepTitles(context, copy)).toEqual(['Base', 'Glue', 'Shade', 'Edge']);
  });

  it('gets a scheme of its own', async () => {
    const copy = await paintCopy('paintedRecord');

    expect((await findMiniatureDetail(context, copy.id)).scheme.name).toBe(
      'Gate Wardens (as painted)',
    );
  });

  it('reproduces every recipe after a bottle was deleted', async () => {
    await deleteBottle(context, { bottleId: red.id });

    const copy = await findMiniatureDetail(context, (await paintCopy('paintedRecord')).id);

    expect(copy.layers.map((layer, index) => listRecipeChanges(layers[index], layer))).toEqual([
      [],
      [],
      [],
    ]);
  });

  it('brings a deleted bottle back as wishlist', async () => {
    await deleteBottle(context, { bottleId: red.id });

    await paintCopy('paintedRecord');

    expect(await readRows(context, 'bottles', { name: 'Red' })).toMatchObject([
      { status: 'wishlist', quantity: 0, swatchHex: red.swatchHex },
    ]);
  });

  it('uses the same paint if it was bought again', async () => {
    await deleteBottle(context, { bottleId: red.id });
    const newBottle = await addBottle(context, { name: 'Red' });

    const [step] = await readSteps(context, await paintCopy('paintedRecord'));

    expect(step.recipe.ingredients[0].bottle).toMatchObject(newBottle);
  });

  it('adds no bottle for one that was renamed', async () => {
    await saveBottle(context, { bottleId: red.id, fields: { ...red, name: 'Crimson' } });

    await paintCopy('paintedRecord');

    expect(await listBottles(context)).toMatchObject([{ name: 'Black' }, { name: 'Crimson' }]);
  });

  it('writes nothing if the new miniature is invalid', async () => {
    await deleteBottle(context, { bottleId: red.id });
    const expected = await readAllTables(context);

    await expect(paintCopy('paintedRecord', { name: '' })).rejects.toThrow('Enter a name.');

    expect(await readAllTables(context)).toEqual(expected);
  });

  it('is refused when nothing is recorded', async () => {
    unit = await addMiniature(context, { schemeId: scheme.id });

    await expect(paintCopy('paintedRecord')).rejects.toThrow('Nothing has been recorded');
  });
});
