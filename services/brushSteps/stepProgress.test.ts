import { isFrozenStep } from '../../domain/brushStep';
import {
  addUnitWithScheme,
  countModels,
  editLayer,
  readStepTitles,
  readSteps,
  tickStep,
  untickStep,
} from '../../test/projectBuilders';
import { createTestContext, readRows } from '../../test/testContext';
import { deleteBottle, saveBottle } from '../bottles/bottles';
import { deleteLayer } from '../schemes/layers';
import { deleteScheme } from '../schemes/schemes';
import { listRequiredBottles, setDeskStep, setStepProgress } from './stepProgress';

let context, red, scheme, layers, unit;

const readFirstStep = async () => (await readSteps(context, unit))[0];

beforeEach(async () => {
  context = await createTestContext();
  ({ red, scheme, layers, unit } = await addUnitWithScheme(context));
});

describe('ticking', () => {
  it('completes and dates the step for all models', async () => {
    await tickStep(context, unit, 0);

    expect(await readFirstStep()).toMatchObject({
      done: true,
      modelsDone: 10,
      doneAt: expect.any(String),
    });
  });

  it('freezes the recipe at the first model', async () => {
    await countModels(context, unit, 0, 1);

    expect(await readFirstStep()).toMatchObject({
      done: false,
      frozenRecipe: { title: 'Base' },
      frozenAt: expect.any(String),
    });
  });

  it('keeps the recipe of the first model for the later ones', async () => {
    await countModels(context, unit, 0, 1);
    await editLayer(context, layers[0], { title: 'Edited' });

    await tickStep(context, unit, 0);

    expect((await readFirstStep()).recipe.title).toBe('Base');
  });

  it('lets the unticked steps follow the scheme', async () => {
    await tickStep(context, unit, 0);

    await editLayer(context, layers[1], { title: 'Edited' });

    expect(await readStepTitles(context, unit)).toEqual(['Base', 'Edited', 'Edge']);
  });

  it.each([-1, 1.5, 11])('refuses a count of %d models', async modelsDone => {
    await expect(countModels(context, unit, 0, modelsDone)).rejects.toThrow('from 0 to 10');
  });
});

describe('a frozen step', () => {
  it.each([
    ['its layer is edited', () => editLayer(context, layers[0], { coats: 3, ingredients: [] })],
    ['its layer is deleted', () => deleteLayer(context, layers[0].id)],
    ['its scheme is deleted', () => deleteScheme(context, scheme.id)],
    ['its bottle is deleted', () => deleteBottle(context, { bottleId: red.id })],
    [
      'its bottle is edited',
      () =>
        saveBottle(context, {
          bottleId: red.id,
          fields: { ...red, name: 'Blue', swatchHex: '#2020AA' },
        }),
    ],
  ])('is unchanged after %s', async (_event, applyChange) => {
    await tickStep(context, unit, 0);
    const { layerId, currentLayer, ...expected } = await readFirstStep();

    await applyChange();

    expect(await readFirstStep()).toMatchObject(expected);
  });
});

describe('unticking', () => {
  const untickUnconfirmed = async () =>
    setStepProgress(context, {
      miniatureId: unit.id,
      stepId: (await readFirstStep()).id,
      modelsDone: 0,
    });

  beforeEach(() => tickStep(context, unit, 0));

  it('needs no confirmation while the recipe is the same as today’s', async () => {
    await saveBottle(context, { bottleId: red.id, fields: { ...red, status: 'empty' } });

    expect(await untickUnconfirmed()).toBe('saved');
  });

  it('needs confirmation once the layer has changed', async () => {
    await editLayer(context, layers[0], { coats: 2 });

    expect(await untickUnconfirmed()).toBe('needsConfirmation');
    expect(await readFirstStep()).toMatchObject({ done: true, frozenRecipe: { coats: 1 } });
  });

  it('links the step to its layer again', async () => {
    await untickStep(context, unit, 0);

    expect(isFrozenStep(await readFirstStep())).toBe(false);
  });

  it('removes a step whose layer has been deleted', async () => {
    await deleteLayer(context, layers[0].id);

    await untickStep(context, unit, 0);

    expect(await readSteps(context, unit)).toMatchObject([
      { position: 0, recipe: { title: 'Shade' } },
      { position: 1, recipe: { title: 'Edge' } },
    ]);
  });
});

describe('setDeskStep', () => {
  let deskStepId;

  beforeEach(async () => {
    deskStepId = (await readSteps(context, unit))[2].id;
    await setDeskStep(context, { miniatureId: unit.id, deskStepId });
  });

  it('saves the step to resume at', async () => {
    expect(await readRows(context, 'miniatures')).toMatchObject([{ deskStepId }]);
  });

  it.each([
    ['a tick in the checklist', () => tickStep(context, unit, 2)],
    ['the deletion of the step', () => deleteLayer(context, layers[2].id)],
  ])('is reset by %s', async (_event, applyChange) => {
    await applyChange();

    expect(await readRows(context, 'miniatures')).toMatchObject([{ deskStepId: null }]);
  });
});

describe('listRequiredBottles', () => {
  it('lists each bottle of the unticked steps once, in order of use', async () => {
    await tickStep(context, unit, 0);

    expect(await listRequiredBottles(context, unit.id)).toMatchObject([
      { name: 'Black' },
      { name: 'Red' },
    ]);
  });

  it('includes a deleted bottle that a started step still needs', async () => {
    await countModels(context, unit, 0, 4);
    await deleteBottle(context, { bottleId: red.id });

    expect(await listRequiredBottles(context, unit.id)).toMatchObject([
      { name: 'Red', status: null },
      { name: 'Black', status: 'owned' },
    ]);
  });
});
