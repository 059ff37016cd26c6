import {
  type StepDetail,
  createBrushStep,
  createStepDetail,
  isTypedStep,
  stepTextSchema,
} from '../../domain/brushStep';
import { assignPositions } from '../../domain/collections';
import { UserFacingError } from '../../domain/errors';
import { parseInput } from '../../domain/validation';
import type { ServiceContext } from '../context';
import { editMiniature } from '../projects/miniatureWrites';

/** Appends the step. */
export function addTypedStep(
  { repository }: ServiceContext,
  { miniatureId, text }: { miniatureId: string; text: string },
): Promise<void> {
  return repository.runTransaction(async store => {
    const validText = parseInput(stepTextSchema, text);
    await editMiniature(store, miniatureId, ({ miniature, steps }) => {
      if (miniature.status === 'done') {
        throw new UserFacingError('This is marked done. Change its status to add steps.');
      }
      const step = createBrushStep({
        text: validText,
        miniatureId,
        layerId: null,
        position: steps.length,
      });
      return { steps: [...steps, createStepDetail(step, null)] };
    });
  });
}

/** `arrangeSteps` receives the miniature's steps without the typed one, and returns the new list. */
function editTypedStep(
  { repository }: ServiceContext,
  stepId: string,
  arrangeSteps: (otherSteps: StepDetail[], step: StepDetail) => StepDetail[],
): Promise<void> {
  return repository.runTransaction(async store => {
    const step = createStepDetail(await store.brushSteps.getById(stepId), null);
    if (!isTypedStep(step)) {
      throw new Error(`Step ${stepId} is not a typed step`);
    }
    await editMiniature(store, step.miniatureId, ({ steps }) => {
      const otherSteps = steps.filter(({ id }) => id !== stepId);
      return { steps: assignPositions(arrangeSteps(otherSteps, step)) };
    });
  });
}

function insertStep(steps: StepDetail[], index: number, step: StepDetail): StepDetail[] {
  return [...steps.slice(0, index), step, ...steps.slice(index)];
}

export function updateTypedStep(
  context: ServiceContext,
  { stepId, text }: { stepId: string; text: string },
): Promise<void> {
  return editTypedStep(context, stepId, (otherSteps, step) => {
    const validText = parseInput(stepTextSchema, text);
    return insertStep(otherSteps, step.position, { ...step, text: validText });
  });
}

export function moveTypedStep(
  context: ServiceContext,
  { stepId, toIndex }: { stepId: string; toIndex: number },
): Promise<void> {
  return editTypedStep(context, stepId, (otherSteps, step) =>
    insertStep(otherSteps, toIndex, step),
  );
}

export function deleteTypedStep(context: ServiceContext, stepId: string): Promise<void> {
  return editTypedStep(context, stepId, otherSteps => otherSteps);
}
