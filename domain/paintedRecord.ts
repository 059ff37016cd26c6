import { type BrushStep, type StepDetail, isFrozenStep } from './brushStep';
import type { MiniatureDetail } from './miniatureDetail';
import type { LayerRecipe } from './recipe';
import { hasDivergedRecipe } from './stepProgress';
import { formatCount } from './text';
import { formatDate } from './time';

export interface PaintedRecord {
  /** The frozen steps, and the typed steps that have been started. */
  steps: StepDetail[];
  /** Frozen steps that today's scheme has changed or dropped. */
  divergedStepCount: number;
  /** Layers of today's scheme that were added since, or have not been started. */
  unrecordedLayers: LayerRecipe[];
  /** Today's scheme has the recorded layers in another order. */
  isReordered: boolean;
}

export function isRecordedStep(step: BrushStep): boolean {
  return isFrozenStep(step) || step.modelsDone > 0;
}

export function createPaintedRecord(detail: MiniatureDetail): PaintedRecord {
  const steps = detail.steps.filter(isRecordedStep);
  const layerIds = new Set(steps.map(step => step.layerId));
  const positions = steps.flatMap(step => step.currentLayer?.position ?? []);
  return {
    steps,
    divergedStepCount: steps.filter(hasDivergedRecipe).length,
    unrecordedLayers: detail.layers.filter(layer => !layerIds.has(layer.id)),
    isReordered: positions.some((position, index) => position < (positions[index - 1] ?? 0)),
  };
}

/** Such as "painted Jan 3, 2027". Null for a step that is not recorded. */
export function formatStepProgress(step: BrushStep, modelCount: number): string | null {
  const { doneAt, frozenAt, frozenRecipe, modelsDone } = step;
  if (doneAt !== null) {
    return `${frozenRecipe ? 'painted' : 'done'} ${formatDate(doneAt)}`;
  }
  if (modelsDone > 0) {
    const count = `${modelsDone} of ${formatCount(modelCount, 'model')}`;
    return frozenAt === null ? count : `${count} since ${formatDate(frozenAt)}`;
  }
  return frozenAt && `recorded ${formatDate(frozenAt)}`;
}
