import { type StepDetail, createStepDetail } from './brushStep';
import type { Miniature } from './miniature';
import { recipeSchema } from './recipe';
import { listRecipeChanges } from './recipeChanges';

type StepOwner = Pick<Miniature, 'status' | 'modelCount'>;

/** Returns a typed or already frozen step unchanged. */
export function freezeStep(step: StepDetail, timestamp: string): StepDetail {
  if (step.frozenRecipe !== null || step.currentLayer === null) {
    return step;
  }
  const frozenRecipe = recipeSchema.parse(step.currentLayer);
  return createStepDetail({ ...step, frozenRecipe, frozenAt: timestamp }, step.currentLayer);
}

export function unfreezeStep(step: StepDetail): StepDetail {
  return createStepDetail({ ...step, frozenRecipe: null, frozenAt: null }, step.currentLayer);
}

/** Whether the step has a frozen recipe that today's scheme has changed or dropped. */
export function hasDivergedRecipe({ frozenRecipe, currentLayer }: StepDetail): boolean {
  return (
    frozenRecipe !== null &&
    (currentLayer === null || listRecipeChanges(frozenRecipe, currentLayer).length > 0)
  );
}

/** The steps of a done miniature stay frozen, so unticking one discards nothing. */
export function isUntickDestructive(step: StepDetail, status: Miniature['status']): boolean {
  return status !== 'done' && hasDivergedRecipe(step);
}

/** The first model freezes the step, the last one ticks it, and a count of 0 unfreezes it. */
export function setModelsDone(
  step: StepDetail,
  modelsDone: number,
  miniature: StepOwner,
  timestamp: string,
): StepDetail {
  const done = modelsDone === miniature.modelCount;
  const countedStep = {
    ...step,
    modelsDone,
    done,
    doneAt: done ? (step.doneAt ?? timestamp) : null,
  };
  return modelsDone > 0 || miniature.status === 'done'
    ? freezeStep(countedStep, timestamp)
    : unfreezeStep(countedStep);
}

/**
 * Keeps the number of models painted when `modelCount` changes, so added models reopen a ticked
 * step. On a done miniature the new count is a correction, and ticked steps stay ticked.
 */
export function fitStepToModelCount(
  step: StepDetail,
  miniature: StepOwner,
  timestamp: string,
): StepDetail {
  const { status, modelCount } = miniature;
  const modelsDone =
    step.done && status === 'done' ? modelCount : Math.min(step.modelsDone, modelCount);
  const isUnchanged = modelsDone === step.modelsDone && step.done === (modelsDone === modelCount);
  // A lower count paints nothing, so a step that it completes is dated when it was started.
  return isUnchanged
    ? step
    : setModelsDone(step, modelsDone, miniature, step.frozenAt ?? timestamp);
}
