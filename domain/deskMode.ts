import type { BrushStep } from './brushStep';

type DeskStep = Pick<BrushStep, 'id' | 'done'>;

export interface DeskPosition<Step> {
  /** Equals the number of steps once every step is ticked. */
  index: number;
  step: Step | null;
  /** The step that Back shows, ticked or not. */
  previousStep: Step | null;
  /** The unticked step that Done and Skip show. After the last one come those that were skipped. */
  nextStep: Step | null;
}

export function getDeskPosition<Step extends DeskStep>(
  steps: readonly Step[],
  deskStepId: string | null,
): DeskPosition<Step> {
  const step = steps.find(({ id }) => id === deskStepId) ?? steps.find(({ done }) => !done) ?? null;
  const index = step ? steps.indexOf(step) : steps.length;
  const followingSteps = [...steps.slice(index + 1), ...steps.slice(0, index)];
  return {
    index,
    step,
    previousStep: steps[index - 1] ?? null,
    nextStep: followingSteps.find(({ done }) => !done) ?? null,
  };
}

/** Null unless a step was skipped, so that desk mode keeps opening on the first unticked step. */
export function getDeskStepIdAfterDone(steps: readonly DeskStep[], stepId: string): string | null {
  const { nextStep } = getDeskPosition(steps, stepId);
  const firstUntickedStep = steps.find(({ id, done }) => !done && id !== stepId);
  return nextStep === null || nextStep === firstUntickedStep ? null : nextStep.id;
}
