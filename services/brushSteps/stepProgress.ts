import type { BottleStatus } from '../../domain/bottle';
import { getIds, indexById } from '../../domain/collections';
import { type StepProgressChange, createProgressEdit } from '../../domain/miniatureDetail';
import { type RecipeBottle, listMixBottles } from '../../domain/recipe';
import { isUntickDestructive } from '../../domain/stepProgress';
import { createIntegerSchema, parseInput } from '../../domain/validation';
import type { ServiceContext } from '../context';
import { editMiniature } from '../projects/miniatureWrites';
import { readMiniatureDetail } from '../projects/projectReads';

interface RequiredBottle extends RecipeBottle {
  /** Null for a bottle of a frozen step that has since been deleted. */
  status: BottleStatus | null;
}

interface StepProgressInput extends StepProgressChange {
  miniatureId: string;
  /** Allows an untick that discards a frozen recipe which differs from today's. */
  isDiscardConfirmed?: boolean;
}

/** Ticks, unticks or counts models for one step. `needsConfirmation` means nothing was written. */
export function setStepProgress(
  { repository }: ServiceContext,
  { miniatureId, isDiscardConfirmed = false, ...change }: StepProgressInput,
): Promise<'saved' | 'needsConfirmation'> {
  return repository.runTransaction(async store => {
    if (change.modelsDone === 0 && !isDiscardConfirmed) {
      const { miniature, steps } = await readMiniatureDetail(store, miniatureId);
      if (
        steps.some(step => step.id === change.stepId && isUntickDestructive(step, miniature.status))
      ) {
        return 'needsConfirmation';
      }
    }
    await editMiniature(store, miniatureId, detail => {
      parseInput(createIntegerSchema(0, detail.miniature.modelCount), change.modelsDone);
      return createProgressEdit(detail, change);
    });
    return 'saved';
  });
}

export function setDeskStep(
  { repository }: ServiceContext,
  { miniatureId, deskStepId }: { miniatureId: string; deskStepId: string | null },
): Promise<void> {
  return repository.runTransaction(async store => {
    await editMiniature(store, miniatureId, () => ({ fields: { deskStepId } }));
  });
}

/** The paints and additives of the unticked steps, in order of first use. */
export function listRequiredBottles(
  { repository }: ServiceContext,
  miniatureId: string,
): Promise<RequiredBottle[]> {
  return repository.runQuery(async store => {
    const { steps } = await readMiniatureDetail(store, miniatureId);
    const recipes = steps.filter(step => !step.done).flatMap(step => step.recipe ?? []);
    const bottles = listMixBottles(recipes);
    const inventory = indexById(await store.bottles.findMany({ id: getIds(bottles) }));
    return bottles.map(bottle => inventory.get(bottle.id) ?? { ...bottle, status: null });
  });
}
