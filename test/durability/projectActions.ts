import { isTypedStep } from '../../domain/brushStep';
import * as stepProgress from '../../services/brushSteps/stepProgress';
import * as typedSteps from '../../services/brushSteps/typedSteps';
import { saveTick } from '../../services/handbook/checklist';
import * as miniatures from '../../services/projects/miniatures';
import { completeNextAction, undoNextAction } from '../../services/projects/nextActions';
import { paintAnother } from '../../services/projects/paintAnother';
import * as projects from '../../services/projects/projects';
import { defineAction } from './defineAction';

function chooseMiniatureFields({ choose, chooseRow }) {
  return {
    projectId: chooseRow('projects').id,
    name: 'Bog Runners',
    kind: 'unit' as const,
    modelCount: choose([5, 1, 20]),
    status: choose(['done', 'painting', 'primed']),
    nextAction: choose([null, 'Prime']),
  };
}

function chooseNextAction({ choose, chooseRow }) {
  const source = choose(['step', 'miniature', 'project']);
  const { id } =
    source === 'step'
      ? chooseRow('brushSteps', step => !step.done)
      : chooseRow(`${source}s`, row => row.nextAction !== null);
  return { source, sourceId: id, text: '' };
}

export const PROJECT_ACTIONS = [
  defineAction(projects.createProject, ({ choose }) => ({
    name: 'Winter Host',
    status: choose(['planning', 'done']),
    notes: '',
    nextAction: choose([null, 'Prime']),
  })),
  defineAction(projects.updateProject, ({ chooseRow }) => ({
    projectId: chooseRow('projects').id,
    fields: { nextAction: 'Varnish' },
  })),
  defineAction(projects.deleteProject, ({ chooseRow }) => chooseRow('projects').id),

  defineAction(miniatures.createMiniature, choices => ({
    fields: chooseMiniatureFields(choices),
    schemeId: choices.chooseRow('schemes').id,
  })),
  defineAction(miniatures.updateMiniature, choices => ({
    miniatureId: choices.chooseRow('miniatures').id,
    fields: chooseMiniatureFields(choices),
  })),
  defineAction(miniatures.assignScheme, ({ choose, chooseRow }) => {
    const miniature = chooseRow('miniatures');
    const scheme = chooseRow('schemes', ({ id }) => id !== miniature.schemeId);
    return { miniatureId: miniature.id, schemeId: choose([scheme.id, null]) };
  }),
  defineAction(miniatures.deleteMiniature, ({ chooseRow }) => chooseRow('miniatures').id),
  defineAction(paintAnother, choices => ({
    miniatureId: choices.chooseRow('miniatures').id,
    source: choices.choose(['paintedRecord', 'currentScheme']),
    fields: chooseMiniatureFields(choices),
  })),

  defineAction(stepProgress.setStepProgress, ({ choose, chooseRow }) => {
    const { id: stepId, miniatureId } = chooseRow('brushSteps');
    const { modelCount } = chooseRow('miniatures', ({ id }) => id === miniatureId);
    return { miniatureId, stepId, modelsDone: choose([1, modelCount, 0]) };
  }),
  defineAction(stepProgress.setDeskStep, ({ chooseRow }) => {
    const { id, miniatureId } = chooseRow('brushSteps');
    return { miniatureId, deskStepId: id };
  }),
  defineAction(typedSteps.addTypedStep, ({ chooseRow }) => ({
    miniatureId: chooseRow('miniatures').id,
    text: 'Drill the barrels',
  })),
  defineAction(typedSteps.updateTypedStep, ({ chooseRow }) => ({
    stepId: chooseRow('brushSteps', isTypedStep).id,
    text: 'Pin the shields',
  })),
  defineAction(typedSteps.moveTypedStep, ({ choose, chooseRow }) => ({
    stepId: chooseRow('brushSteps', isTypedStep).id,
    toIndex: choose([0, 1, 2]),
  })),
  defineAction(
    typedSteps.deleteTypedStep,
    ({ chooseRow }) => chooseRow('brushSteps', isTypedStep).id,
  ),

  defineAction(completeNextAction, chooseNextAction),
  defineAction(undoNextAction, choices =>
    completeNextAction(choices.context, chooseNextAction(choices)),
  ),
  defineAction(saveTick, ({ choose, chooseRow }) => ({
    projectId: chooseRow('projects').id,
    handbookItemId: 'article',
    checkKey: choose(['first', 'second']),
    done: choose([true, false]),
  })),
];
