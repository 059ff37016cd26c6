import { type StepDetail, isTypedStep } from './brushStep';
import type { Miniature, MiniatureProgress } from './miniature';
import { type NextAction, getMiniatureNextAction } from './nextAction';
import type { Project } from './project';
import type { LayerRecipe } from './recipe';
import type { Scheme } from './scheme';
import {
  fitStepToModelCount,
  freezeStep,
  hasDivergedRecipe,
  setModelsDone,
  unfreezeStep,
} from './stepProgress';
import { getTimestamp } from './time';

export interface MiniatureDetail {
  miniature: Miniature;
  project: Project;
  scheme: Scheme | null;
  /** The layers of `scheme` as they are today. */
  layers: LayerRecipe[];
  steps: StepDetail[];
  progress: MiniatureProgress;
  nextAction: NextAction | null;
}

export interface MiniatureEdit {
  fields?: Partial<Omit<Miniature, 'id'>>;
  /** Replaces the list of steps. An unchanged step must be the same object. */
  steps?: StepDetail[];
}

export interface StepProgressChange {
  stepId: string;
  /** The miniature's model count ticks the step, and 0 unticks it. */
  modelsDone: number;
  /** The step that desk mode shows afterwards. Defaults to the first unticked one. */
  deskStepId?: string | null;
}

export function createMiniatureDetail(
  records: Omit<MiniatureDetail, 'progress' | 'nextAction'>,
): MiniatureDetail {
  const { miniature, steps } = records;
  return {
    ...records,
    progress: { stepCount: steps.length, doneStepCount: steps.filter(step => step.done).length },
    nextAction: getMiniatureNextAction(miniature, steps.find(step => !step.done) ?? null),
  };
}

/** Reverses the freeze of marking a miniature done, unless that would discard a recipe. */
function reopenStep(step: StepDetail): StepDetail {
  return step.modelsDone === 0 && !hasDivergedRecipe(step) ? unfreezeStep(step) : step;
}

/** Applies `edit`, then makes the steps agree with the miniature's model count and status. */
export function applyMiniatureEdit(detail: MiniatureDetail, edit: MiniatureEdit): MiniatureDetail {
  const timestamp = getTimestamp();
  const miniature = { ...detail.miniature, updatedAt: timestamp, ...edit.fields };
  let steps = (edit.steps ?? detail.steps)
    .filter(step => isTypedStep(step) || step.recipe !== null)
    .map(step => fitStepToModelCount(step, miniature, timestamp));

  if (miniature.status === 'done') {
    steps = steps.map(step => freezeStep(step, timestamp));
  } else if (detail.miniature.status === 'done') {
    steps = steps.map(reopenStep);
  }

  const deskStepId = steps.find(step => step.id === miniature.deskStepId)?.id ?? null;
  return createMiniatureDetail({ ...detail, miniature: { ...miniature, deskStepId }, steps });
}

export function createProgressEdit(
  { miniature, steps }: MiniatureDetail,
  { stepId, modelsDone, deskStepId = null }: StepProgressChange,
): MiniatureEdit {
  return {
    fields: { deskStepId },
    steps: steps.map(step =>
      step.id === stepId ? setModelsDone(step, modelsDone, miniature, getTimestamp()) : step,
    ),
  };
}
