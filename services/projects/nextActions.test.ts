import {
  addUnitWithScheme,
  countModels,
  readStepTitles,
  readSteps,
} from '../../test/projectBuilders';
import { createTestContext, readAllTables } from '../../test/testContext';
import { setDeskStep } from '../brushSteps/stepProgress';
import { deleteLayer } from '../schemes/layers';
import { updateMiniature } from './miniatures';
import { completeNextAction, undoNextAction } from './nextActions';
import { listProjects, updateProject } from './projects';

let context, layers, unit;

const readAction = async () => (await listProjects(context))[0].nextAction;
const completeAction = async () => completeNextAction(context, await readAction());
const updateUnit = fields => updateMiniature(context, { miniatureId: unit.id, fields });

beforeEach(async () => {
  context = await createTestContext();
  ({ layers, unit } = await addUnitWithScheme(context));
});

describe('completeNextAction', () => {
  it('clears typed text and ticks no step', async () => {
    await updateUnit({ nextAction: 'Drill barrels' });

    await completeAction();

    expect((await readAction()).text).toBe('Base');
  });

  it('ticks the first unticked step for all models', async () => {
    await completeAction();

    expect((await readSteps(context, unit)).map(step => step.modelsDone)).toEqual([10, 0, 0]);
  });
});

describe('undoNextAction', () => {
  it.each([
    [
      'a project’s text',
      () =>
        updateProject(context, { projectId: unit.projectId, fields: { nextAction: 'Buy bases' } }),
    ],
    ['a miniature’s text', () => updateUnit({ nextAction: 'Drill barrels' })],
    ['an unstarted step', () => {}],
    ['a step with 6 of 10 models', () => countModels(context, unit, 0, 6)],
    [
      'a skipped step',
      async () =>
        setDeskStep(context, {
          miniatureId: unit.id,
          deskStepId: (await readSteps(context, unit))[1].id,
        }),
    ],
  ])('restores every row after completing %s', async (_subject, arrangeAction) => {
    await arrangeAction();
    const expected = await readAllTables(context);

    await undoNextAction(context, await completeAction());

    expect(await readAllTables(context)).toEqual(expected);
  });

  it('does not overwrite text that was typed since', async () => {
    await updateUnit({ nextAction: 'Drill barrels' });
    const snapshot = await completeAction();
    await updateUnit({ nextAction: 'Glue shields' });

    await expect(undoNextAction(context, snapshot)).rejects.toThrow('another next action');
  });

  it('keeps the step frozen if the miniature was marked done since', async () => {
    const snapshot = await completeAction();
    await updateUnit({ status: 'done' });

    await undoNextAction(context, snapshot);

    expect((await readSteps(context, unit))[0]).toMatchObject({
      done: false,
      frozenRecipe: { title: 'Base' },
    });
  });

  it('removes the step if its layer was deleted since', async () => {
    const snapshot = await completeAction();
    await deleteLayer(context, layers[0].id);

    await undoNextAction(context, snapshot);

    expect(await readStepTitles(context, unit)).toEqual(['Shade', 'Edge']);
  });
});
