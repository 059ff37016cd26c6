import { addUnitWithScheme, readStepTitles, readSteps, tickStep } from '../../test/projectBuilders';
import { createTestContext } from '../../test/testContext';
import { updateMiniature } from '../projects/miniatures';
import { addTypedStep, deleteTypedStep, moveTypedStep, updateTypedStep } from './typedSteps';

let context, unit, stepId;

const addStep = text => addTypedStep(context, { miniatureId: unit.id, text });

beforeEach(async () => {
  context = await createTestContext();
  ({ unit } = await addUnitWithScheme(context));
  await addStep(' Glue shields ');
  stepId = (await readSteps(context, unit))[3].id;
});

describe('typed steps', () => {
  it('are appended', async () => {
    expect(await readStepTitles(context, unit)).toEqual(['Base', 'Shade', 'Edge', 'Glue shields']);
  });

  it('need text', async () => {
    await expect(addStep('  ')).rejects.toThrow('Describe the step.');
  });

  it('cannot be added to a done miniature', async () => {
    await updateMiniature(context, { miniatureId: unit.id, fields: { status: 'done' } });

    await expect(addStep('Varnish')).rejects.toThrow('marked done');
  });

  it('keep their tick and position when edited', async () => {
    await tickStep(context, unit, 3);

    await updateTypedStep(context, { stepId, text: 'Glue banners' });

    expect((await readSteps(context, unit))[3]).toMatchObject({ text: 'Glue banners', done: true });
  });

  it('move between the scheme’s steps', async () => {
    await moveTypedStep(context, { stepId, toIndex: 1 });

    expect(await readStepTitles(context, unit)).toEqual(['Base', 'Glue shields', 'Shade', 'Edge']);
  });

  it('leave no gap when deleted', async () => {
    await moveTypedStep(context, { stepId, toIndex: 0 });

    await deleteTypedStep(context, stepId);

    expect((await readSteps(context, unit)).map(step => step.position)).toEqual([0, 1, 2]);
  });

  it('are the only steps that can be deleted', async () => {
    const [linkedStep] = await readSteps(context, unit);

    await expect(deleteTypedStep(context, linkedStep.id)).rejects.toThrow('not a typed step');
  });
});
