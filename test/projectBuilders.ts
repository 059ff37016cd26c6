import { getStepTitle } from '../domain/brushStep';
import { setStepProgress } from '../services/brushSteps/stepProgress';
import { createMiniature, findMiniatureDetail } from '../services/projects/miniatures';
import { createProject } from '../services/projects/projects';
import { saveLayer } from '../services/schemes/layers';
import { addBottle, addScheme, buildRecipe } from './builders';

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
  await setStepProgress(context, {
    miniatureId: miniature.id,
    stepId,
    modelsDone,
    isDiscardConfirmed: true,
  });
}

export function tickStep(context, miniature, stepIndex) {
  return countModels(context, miniature, stepIndex, miniature.modelCount);
}

export function untickStep(context, miniature, stepIndex) {
  return countModels(context, miniature, stepIndex, 0);
}

/** A unit of 10 models whose scheme has the layers Base (red), Shade (black) and Edge (both). */
export async function addUnitWithScheme(context) {
  const red = await addBottle(context, { name: 'Red', swatchHex: '#9A2020' });
  const black = await addBottle(context, { name: 'Black', swatchHex: '#202020' });
  const { scheme, layers } = await addScheme(context, [
    buildRecipe([[red, 1]], { title: 'Base' }),
    buildRecipe([[black, 1]], { title: 'Shade' }),
    buildRecipe(
      [
        [red, 2],
        [black, 1],
      ],
      { title: 'Edge', targetDrops: 30, lossPercent: 10 },
    ),
  ]);
  const unit = await addMiniature(context, { schemeId: scheme.id, modelCount: 10 });
  return { red, black, scheme, layers, unit };
}

export function editLayer(context, layer, changes) {
  return saveLayer(context, {
    schemeId: layer.schemeId,
    layerId: layer.id,
    recipe: { ...layer, ...changes },
  });
}
