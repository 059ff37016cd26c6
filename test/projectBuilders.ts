import { getStepTitle } from '../domain/brushStep';
import { setStepProgress } from '../services/brushSteps/stepProgress';
import { createMiniature, findMiniatureDetail } from '../services/projects/miniatures';
import { createProject } from '../services/projects/projects';

export function addProject(context, fields = {}) {
  return createProject(context, {
    name: 'Crimson Watch',
    status: 'planning',
    notes: '',
    nextAction: null,
    ...fields,
  });
}

/** Without `projectId`, the miniature gets a new project. `schemeId` gives it that scheme's steps. */
export async function addMiniature(context, { schemeId = null, ...fields } = {}) {
  return createMiniature(context, {
    schemeId,
    fields: {
      projectId: fields.projectId ?? (await addProject(context)).id,
      name: 'Gate Wardens',
      kind: fields.modelCount > 1 ? 'unit' : 'miniature',
      modelCount: 1,
      status: 'unprimed',
      nextAction: null,
      ...fields,
    },
  });
}

export async function readSteps(context, miniature) {
  return (await findMiniatureDetail(context, miniature.id)).steps;
}

export async function readStepTitles(context, miniature) {
  return (await readSteps(context, miniature)).map(getStepTitle);
}

export async function countModels(context, miniature, stepIndex, modelsDone) {
  const stepId = (await readSteps(context, miniature))[stepIndex].id;
  await setStepProgress(context, { miniatureId: miniature.id, stepId, modelsDone });
}

export function tickStep(context, miniature, stepIndex) {
  return countModels(context, miniature, stepIndex, miniature.modelCount);
}

export function untickStep(context, miniature, stepIndex) {
  return countModels(context, miniature, stepIndex, 0);
}
