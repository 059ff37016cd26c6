import { isFrozenStep } from '../../domain/brushStep';
import { createPaintedRecord } from '../../domain/paintedRecord';
import { addScheme, buildRecipe } from '../../test/builders';
import {
  addMiniature,
  addUnitWithScheme,
  countModels,
  editLayer,
  readStepTitles,
  readSteps,
  tickStep,
  untickStep,
} from '../../test/projectBuilders';
import { createTestContext } from '../../test/testContext';
import { addTypedStep } from '../brushSteps/typedSteps';
import { appendLayers, deleteLayer, moveLayer } from '../schemes/layers';
import { assignScheme, findMiniatureDetail, updateMiniature } from './miniatures';

let context, scheme, layers, unit;

const updateUnit = fields => updateMiniature(context, { miniatureId: unit.id, fields });
const switchScheme = schemeId => assignScheme(context, { miniatureId: unit.id, schemeId });
const readFrozenFlags = async (miniature = unit) =>
  (await readSteps(context, miniature)).map(isFrozenStep);
const readFirstStep = async () => (await readSteps(context, unit))[0];
const appendGlaze = () =>
  appendLayers(context, { schemeId: scheme.id, recipes: [buildRecipe([], { title: 'Glaze' })] });

beforeEach(async () => {
  context = await createTestContext();
  ({ scheme, layers, unit } = await addUnitWithScheme(context));
});

describe('assignScheme', () => {
  beforeEach(async () => {
    await tickStep(context, unit, 0);
    await addTypedStep(context, { miniatureId: unit.id, text: 'Glue' });
    const other = await addScheme(context, [buildRecipe([], { title: 'Other' })]);
    await switchScheme(other.scheme.id);
  });

  it('keeps frozen and typed steps', async () => {
    expect(await readStepTitles(context, unit)).toEqual(['Base', 'Glue', 'Other']);
  });

  it('repeats no frozen step when switching back', async () => {
    await switchScheme(scheme.id);

    expect(await readStepTitles(context, unit)).toEqual(['Base', 'Shade', 'Edge', 'Glue']);
  });

  it('removes a step of the previous scheme once it is unticked', async () => {
    await untickStep(context, unit, 0);

    expect(await readStepTitles(context, unit)).toEqual(['Glue', 'Other']);
  });
});

describe('a done miniature', () => {
  beforeEach(() => updateUnit({ status: 'done' }));

  it('has every step frozen', async () => {
    expect(await readFrozenFlags()).toEqual([true, true, true]);
  });

  it('gains no step from a new layer', async () => {
    await appendGlaze();

    expect(await readStepTitles(context, unit)).toEqual(['Base', 'Shade', 'Edge']);
  });

  it('keeps an unticked step frozen', async () => {
    await tickStep(context, unit, 0);

    await untickStep(context, unit, 0);

    expect(await readFrozenFlags()).toEqual([true, true, true]);
  });

  it('unfreezes only unstarted, unchanged steps when reopened', async () => {
    await tickStep(context, unit, 0);
    await editLayer(context, layers[1], { coats: 2 });

    await updateUnit({ status: 'painting' });

    expect(await readFrozenFlags()).toEqual([true, true, false]);
  });

  it('gains the new layers when reopened', async () => {
    await appendGlaze();

    await updateUnit({ status: 'painting' });

    expect(await readStepTitles(context, unit)).toContain('Glaze');
  });

  it('can be created with the record of a scheme', async () => {
    const miniature = await addMiniature(context, { schemeId: scheme.id, status: 'done' });

    expect(await readFrozenFlags(miniature)).toEqual([true, true, true]);
  });
});

describe('a changed model count', () => {
  it('reopens a ticked step for the added models, with its recipe', async () => {
    await tickStep(context, unit, 0);

    await updateUnit({ modelCount: 12 });

    expect(await readFirstStep()).toMatchObject({
      done: false,
      modelsDone: 10,
      frozenRecipe: { title: 'Base' },
    });
  });

  it('restores the ticked step and its date when changed back', async () => {
    await tickStep(context, unit, 0);
    const expected = await readFirstStep();

    await updateUnit({ modelCount: 12 });
    await updateUnit({ modelCount: 10 });

    expect(await readFirstStep()).toEqual(expected);
  });

  it('completes a step whose remaining models are removed', async () => {
    await countModels(context, unit, 0, 6);

    await updateUnit({ modelCount: 5 });

    expect(await readFirstStep()).toMatchObject({ done: true, modelsDone: 5 });
  });

  it('keeps the ticks of a done miniature', async () => {
    await tickStep(context, unit, 0);
    await updateUnit({ status: 'done' });

    await updateUnit({ modelCount: 12 });

    expect(await readFirstStep()).toMatchObject({ done: true, modelsDone: 12 });
  });

  it('is refused below 1', async () => {
    await expect(updateUnit({ modelCount: 0 })).rejects.toThrow('from 1 to 999');
  });
});

describe('after every step is ticked', () => {
  const readRecord = async () => createPaintedRecord(await findMiniatureDetail(context, unit.id));

  beforeEach(async () => {
    for (const index of layers.keys()) await tickStep(context, unit, index);
  });

  it('no status has changed by itself', async () => {
    expect(await findMiniatureDetail(context, unit.id)).toMatchObject({
      miniature: { status: 'unprimed' },
      project: { status: 'planning' },
    });
  });

  it('the record has no difference from an unedited scheme', async () => {
    expect(await readRecord()).toMatchObject({
      divergedStepCount: 0,
      unrecordedLayers: [],
      isReordered: false,
    });
  });

  it('the record counts edited and deleted layers', async () => {
    await editLayer(context, layers[0], { brush: 'Size 2' });
    await deleteLayer(context, layers[1].id);

    expect((await readRecord()).divergedStepCount).toBe(2);
  });

  it('the record reports a new order', async () => {
    await moveLayer(context, { layerId: layers[2].id, toIndex: 0 });

    expect((await readRecord()).isReordered).toBe(true);
  });

  it.each(['painting', 'done'])(
    'the record of a %s miniature reports a new layer',
    async status => {
      await updateUnit({ status });

      await appendGlaze();

      expect((await readRecord()).unrecordedLayers).toMatchObject([{ title: 'Glaze' }]);
    },
  );
});
