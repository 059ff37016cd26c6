import { getCheckProgress, listStageArticles } from '../../domain/handbook';
import { addProject } from '../../test/projectBuilders';
import { createTestContext } from '../../test/testContext';
import { deleteProject } from '../projects/projects';
import { updateSettings } from '../settings/settings';
import { getChecklist, saveTick } from './checklist';

let context, project;

function tickCheck(fields = {}) {
  const check = { projectId: project.id, handbookItemId: 'test-model', checkKey: 'time-noted' };
  return saveTick(context, { ...check, done: true, ...fields });
}

async function countDoneChecks(stage = 'scheme') {
  const { ticks } = await getChecklist(context);
  return getCheckProgress(listStageArticles(stage), ticks).doneCheckCount;
}

beforeEach(async () => {
  context = await createTestContext();
  project = await addProject(context);
  await updateSettings(context, { handbookProjectId: project.id });
});

it('counts a tick toward its own stage only', async () => {
  await tickCheck();

  expect([await countDoneChecks('scheme'), await countDoneChecks('mix')]).toEqual([1, 0]);
});

it('unticks a ticked check', async () => {
  await tickCheck();
  await tickCheck({ done: false });

  expect(await countDoneChecks()).toBe(0);
});

it('does not count the ticks of another project', async () => {
  await tickCheck({ projectId: (await addProject(context)).id });

  expect(await countDoneChecks()).toBe(0);
});

it('does not count a tick whose check is no longer in the Handbook', async () => {
  await tickCheck({ checkKey: 'removed-check' });

  expect(await countDoneChecks()).toBe(0);
});

it('has no project once the chosen one is deleted', async () => {
  await tickCheck();

  await deleteProject(context, project.id);

  expect(await getChecklist(context)).toEqual({ project: null, ticks: [], hasProjects: false });
});
