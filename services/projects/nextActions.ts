import { type BrushStep, type StepDetail, createStepDetail } from '../../domain/brushStep';
import { UserFacingError } from '../../domain/errors';
import type { Miniature } from '../../domain/miniature';
import { createProgressEdit } from '../../domain/miniatureDetail';
import type { NextAction } from '../../domain/nextAction';
import type { Project } from '../../domain/project';
import { getTimestamp } from '../../domain/time';
import type { Table } from '../../storage/repository';
import type { ServiceContext } from '../context';
import { editMiniature } from './miniatureWrites';

/** The rows that completing a next action changed, as they were before. */
type NextActionSnapshot =
  | { source: 'project'; project: Project }
  | { source: 'miniature'; miniature: Miniature }
  | { source: 'step'; miniature: Miniature; step: BrushStep };

async function clearTypedAction<Row extends Project | Miniature>(
  table: Table<Row>,
  id: string,
): Promise<Row> {
  const row = await table.getById(id);
  await table.upsertMany([{ ...row, nextAction: null, updatedAt: getTimestamp() }]);
  return row;
}

async function restoreTypedAction<Row extends Project | Miniature>(
  table: Table<Row>,
  { id, nextAction, updatedAt }: Row,
): Promise<void> {
  const row = await table.getById(id);
  if (row.nextAction !== null) {
    throw new UserFacingError('Not undone: you have typed another next action since.');
  }
  await table.upsertMany([{ ...row, nextAction, updatedAt }]);
}

function restoreStepProgress(current: StepDetail, previous: BrushStep): StepDetail {
  const { layerId, position, text, currentLayer } = current;
  return createStepDetail({ ...previous, layerId, position, text }, currentLayer);
}

/** Clears a typed action, or ticks a step for all models. */
export function completeNextAction(
  { repository }: ServiceContext,
  { source, sourceId }: NextAction,
): Promise<NextActionSnapshot> {
  return repository.runTransaction<NextActionSnapshot>(async store => {
    if (source === 'project') {
      return { source, project: await clearTypedAction(store.projects, sourceId) };
    }
    if (source === 'miniature') {
      return { source, miniature: await clearTypedAction(store.miniatures, sourceId) };
    }
    const step = await store.brushSteps.getById(sourceId);
    const { miniature } = await editMiniature(store, step.miniatureId, detail =>
      createProgressEdit(detail, { stepId: step.id, modelsDone: detail.miniature.modelCount }),
    );
    return { source, miniature, step };
  });
}

/** Restores only the fields that `completeNextAction` changed, so other edits since then stay. */
export function undoNextAction(
  { repository }: ServiceContext,
  snapshot: NextActionSnapshot,
): Promise<void> {
  return repository.runTransaction(async store => {
    if (snapshot.source === 'project') {
      await restoreTypedAction(store.projects, snapshot.project);
    } else if (snapshot.source === 'miniature') {
      await restoreTypedAction(store.miniatures, snapshot.miniature);
    } else {
      const { id, deskStepId, updatedAt } = snapshot.miniature;
      await editMiniature(store, id, ({ steps }) => ({
        fields: { deskStepId, updatedAt },
        steps: steps.map(step =>
          step.id === snapshot.step.id ? restoreStepProgress(step, snapshot.step) : step,
        ),
      }));
    }
  });
}
