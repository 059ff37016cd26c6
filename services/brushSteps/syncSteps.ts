import { getIds, groupBy, indexById } from '../../domain/collections';
import type { Miniature } from '../../domain/miniature';
import { reconcileSteps } from '../../domain/stepReconciliation';
import type { Store } from '../../storage/repository';

/** Makes the linked steps of each miniature follow its scheme, writing only what differs. */
export async function syncSteps(store: Store, miniatures: readonly Miniature[]): Promise<void> {
  if (miniatures.length === 0) {
    return;
  }
  const layers = await store.layers.findMany({
    schemeId: miniatures.flatMap(miniature => miniature.schemeId ?? []),
  });
  const previousSteps = await store.brushSteps.findMany({ miniatureId: getIds(miniatures) });
  const layersByScheme = groupBy(layers, (layer): string | null => layer.schemeId);
  const stepsByMiniature = groupBy(previousSteps, step => step.miniatureId);

  const steps = miniatures.flatMap(miniature =>
    reconcileSteps(
      miniature,
      stepsByMiniature.get(miniature.id) ?? [],
      getIds(layersByScheme.get(miniature.schemeId) ?? []),
    ),
  );

  const stepsById = indexById(steps);
  const previousStepsById = indexById(previousSteps);
  await store.brushSteps.deleteMany({ id: getIds(previousSteps).filter(id => !stepsById.has(id)) });
  await store.brushSteps.upsertMany(
    steps.filter(step => step.position !== previousStepsById.get(step.id)?.position),
  );
}
