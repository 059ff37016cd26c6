import { type StepHeading, getStepTitle } from './brushStep';
import type { Miniature } from './miniature';
import type { Project } from './project';

export interface NextAction {
  text: string;
  /** The record that marking the action done changes: a typed text is cleared, a step is ticked. */
  source: 'project' | 'miniature' | 'step';
  sourceId: string;
}

/** The typed text, or else the first unticked step. A done miniature has no step left to do. */
export function getMiniatureNextAction(
  miniature: Pick<Miniature, 'id' | 'status' | 'nextAction'>,
  firstUntickedStep: StepHeading | null,
): NextAction | null {
  if (miniature.nextAction !== null) {
    return { text: miniature.nextAction, source: 'miniature', sourceId: miniature.id };
  }
  if (firstUntickedStep === null || miniature.status === 'done') {
    return null;
  }
  return { text: getStepTitle(firstUntickedStep), source: 'step', sourceId: firstUntickedStep.id };
}

export function getProjectNextAction(
  project: Pick<Project, 'id' | 'nextAction'>,
  miniatureAction: NextAction | null,
): NextAction | null {
  return project.nextAction === null
    ? miniatureAction
    : { text: project.nextAction, source: 'project', sourceId: project.id };
}
