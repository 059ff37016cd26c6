import { type BrushStep, createBrushStep, isLinkedStep } from './brushStep';
import { assignPositions } from './collections';
import type { Miniature } from './miniature';

/** Directly after the previous layer's step; for a first layer, before the scheme's other steps. */
function findInsertionIndex(
  steps: readonly BrushStep[],
  layerIds: readonly string[],
  layerIndex: number,
): number {
  if (layerIndex > 0) {
    return steps.findIndex(step => step.layerId === layerIds[layerIndex - 1]) + 1;
  }
  const index = steps.findIndex(step => step.layerId !== null && layerIds.includes(step.layerId));
  return index === -1 ? steps.length : index;
}

/**
 * Makes a miniature's linked steps follow `layerIds`, the layers of its scheme in order.
 * Typed and frozen steps are all kept, in their order. A done miniature gains no step.
 */
export function reconcileSteps(
  miniature: Pick<Miniature, 'id' | 'status'>,
  currentSteps: readonly BrushStep[],
  layerIds: readonly string[],
): BrushStep[] {
  const getLayerIndex = (step: BrushStep) => layerIds.findIndex(id => id === step.layerId);
  const steps = currentSteps.filter(step => !isLinkedStep(step) || getLayerIndex(step) !== -1);

  if (miniature.status !== 'done') {
    const existingLayerIds = new Set(steps.map(step => step.layerId));
    layerIds.forEach((layerId, layerIndex) => {
      if (!existingLayerIds.has(layerId)) {
        const position = findInsertionIndex(steps, layerIds, layerIndex);
        steps.splice(
          position,
          0,
          createBrushStep({ miniatureId: miniature.id, layerId, position, text: '' }),
        );
      }
    });
  }

  // Linked steps are sorted among the indexes that they occupy, so no other step moves.
  const linkedQueue = steps
    .filter(isLinkedStep)
    .sort((first, second) => getLayerIndex(first) - getLayerIndex(second));
  return assignPositions(
    steps.map(step => (isLinkedStep(step) ? (linkedQueue.shift() ?? step) : step)),
  );
}
