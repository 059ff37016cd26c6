import { type BrushStep, createBrushStep } from '../../domain/brushStep';
import { getIds, indexById } from '../../domain/collections';
import { createId } from '../../domain/ids';
import {
  type Miniature,
  type MiniatureFields,
  miniatureFieldsSchema,
} from '../../domain/miniature';
import {
  type MiniatureDetail,
  type MiniatureEdit,
  applyMiniatureEdit,
} from '../../domain/miniatureDetail';
import { createTimestamps } from '../../domain/time';
import { parseInput } from '../../domain/validation';
import type { Store } from '../../storage/repository';
import { syncSteps } from '../brushSteps/syncSteps';
import { readMiniatureDetail } from './projectReads';

/** Every change to a miniature or its steps goes through here. Returns the state before it. */
export async function editMiniature(
  store: Store,
  miniatureId: string,
  createEdit: (detail: MiniatureDetail) => MiniatureEdit,
): Promise<MiniatureDetail> {
  const previous = await readMiniatureDetail(store, miniatureId);
  const { miniature, steps } = applyMiniatureEdit(previous, createEdit(previous));
  const stepsById = indexById(steps);

  await store.miniatures.upsertMany([miniature]);
  await store.brushSteps.deleteMany({
    id: getIds(previous.steps).filter(id => !stepsById.has(id)),
  });
  await store.brushSteps.upsertMany(steps.filter(step => !previous.steps.includes(step)));
  await syncSteps(store, [miniature]);
  return previous;
}

/** Layers of the scheme that `initialSteps` does not list get their steps too. */
export async function insertMiniature(
  store: Store,
  fields: MiniatureFields,
  schemeId: string | null,
  initialSteps: readonly Pick<BrushStep, 'layerId' | 'text'>[] = [],
): Promise<Miniature> {
  const { status, ...validFields } = parseInput(miniatureFieldsSchema, fields);
  const miniature: Miniature = {
    ...validFields,
    id: createId(),
    status: 'unprimed',
    schemeId,
    deskStepId: null,
    ...createTimestamps(),
  };
  await store.miniatures.upsertMany([miniature]);
  await store.brushSteps.upsertMany(
    initialSteps.map(({ layerId, text }, position) =>
      createBrushStep({ miniatureId: miniature.id, layerId, text, position }),
    ),
  );
  await syncSteps(store, [miniature]);
  // The status is set last, because a done miniature gains no steps.
  await editMiniature(store, miniature.id, () => ({ fields: { status } }));
  return store.miniatures.getById(miniature.id);
}
