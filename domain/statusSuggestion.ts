import type { StepDetail } from './brushStep';
import type { LayerType } from './layer';
import { MINIATURE_STATUSES, type MiniatureStatus } from './miniature';
import type { ProjectStatus } from './project';
import type { MiniatureSummary } from './projectSummaries';

/** Every other layer type counts as painting. */
const STATUS_BY_LAYER_TYPE: Partial<Record<LayerType, MiniatureStatus>> = {
  primer: 'primed',
  basing: 'basing',
  varnish: 'varnished',
};

function getStatusIndex(status: MiniatureStatus): number {
  return MINIATURE_STATUSES.indexOf(status);
}

function listStatusIndexes(steps: readonly StepDetail[]): number[] {
  return steps.flatMap(({ recipe }) =>
    recipe ? getStatusIndex(STATUS_BY_LAYER_TYPE[recipe.type] ?? 'painting') : [],
  );
}

/** The status that the ticked steps have reached, if it is later than `status`. */
export function suggestMiniatureStatus(
  status: MiniatureStatus,
  steps: readonly StepDetail[],
): MiniatureStatus | null {
  if (status === 'done' || steps.length === 0) {
    return null;
  }
  if (steps.every(step => step.done)) {
    return 'done';
  }
  const latestTicked = Math.max(...listStatusIndexes(steps.filter(step => step.done)));
  const earliestUnticked = Math.min(...listStatusIndexes(steps.filter(step => !step.done)));
  // An early varnish or base does not end painting while earlier work remains.
  const reached = Math.min(latestTicked, Math.max(earliestUnticked, getStatusIndex('painting')));
  return reached > getStatusIndex(status) ? (MINIATURE_STATUSES[reached] ?? null) : null;
}

export function suggestProjectStatus(
  status: ProjectStatus,
  miniatures: readonly Pick<MiniatureSummary, 'status' | 'progress'>[],
): ProjectStatus | null {
  if (miniatures.length === 0) {
    return null;
  }
  if (miniatures.every(miniature => miniature.status === 'done')) {
    return status === 'done' ? null : 'done';
  }
  const hasStarted = miniatures.some(
    miniature => miniature.status !== 'unprimed' || miniature.progress.doneStepCount > 0,
  );
  return status === 'done' || (status === 'planning' && hasStarted) ? 'in_progress' : null;
}
