import { type Bottle, createBottleFields, getPaintKey } from '../../domain/bottle';
import { isFrozenStep, isTypedStep } from '../../domain/brushStep';
import { getIds, getRequired, indexById } from '../../domain/collections';
import { UserFacingError } from '../../domain/errors';
import type { Miniature, MiniatureFields } from '../../domain/miniature';
import type { MiniatureDetail } from '../../domain/miniatureDetail';
import { type Recipe, type RecipeDraft, listMixBottles, mapMixBottles } from '../../domain/recipe';
import { appendNameSuffix } from '../../domain/scheme';
import type { Store } from '../../storage/repository';
import { ensureBottles } from '../bottles/bottleWrites';
import type { ServiceContext } from '../context';
import { insertScheme } from '../schemes/schemeWrites';
import { insertMiniature } from './miniatureWrites';
import { readMiniatureDetail } from './projectReads';

export type RecipeSource = 'currentScheme' | 'paintedRecord';

interface PaintAnotherInput {
  /** The miniature to reproduce. */
  miniatureId: string;
  source: RecipeSource;
  fields: MiniatureFields;
}

/** Finds each frozen bottle by id, or else by brand, range and name, or else adds it as wishlist. */
async function linkToInventory(
  store: Store,
  recipes: readonly Recipe[],
): Promise<RecipeDraft<Bottle>[]> {
  const frozenBottles = listMixBottles(recipes);
  const bottlesById = indexById(await store.bottles.findMany({ id: getIds(frozenBottles) }));
  const deletedBottles = frozenBottles.filter(({ id }) => !bottlesById.has(id));
  const { bottlesByPaintKey } = await ensureBottles(
    store,
    deletedBottles.map(paint => createBottleFields(paint, 'wishlist')),
  );
  for (const paint of deletedBottles) {
    bottlesById.set(paint.id, getRequired(bottlesByPaintKey, getPaintKey(paint)));
  }
  return recipes.map(recipe => ({
    ...recipe,
    ...mapMixBottles(recipe, ({ id }) => getRequired(bottlesById, id)),
  }));
}

async function insertFromRecord(
  store: Store,
  { miniature, steps }: MiniatureDetail,
  fields: MiniatureFields,
): Promise<Miniature> {
  const recipes = steps.flatMap(step => step.frozenRecipe ?? []);
  if (recipes.length === 0) {
    throw new UserFacingError('Nothing has been recorded yet. Tick a step first.');
  }
  const scheme = await insertScheme(
    store,
    { name: appendNameSuffix(miniature.name, 'as painted'), description: '' },
    await linkToInventory(store, recipes),
  );
  const layerIdQueue = getIds(await store.layers.findMany({ schemeId: scheme.id }));
  const initialSteps = steps
    .filter(step => isTypedStep(step) || isFrozenStep(step))
    .map(step => ({ ...step, layerId: isTypedStep(step) ? null : (layerIdQueue.shift() ?? null) }));
  return insertMiniature(store, fields, scheme.id, initialSteps);
}

/** Creates a miniature with the same recipes and typed steps as another, all unticked. */
export function paintAnother(
  { repository }: ServiceContext,
  { miniatureId, source, fields }: PaintAnotherInput,
): Promise<Miniature> {
  return repository.runTransaction(async store => {
    const original = await readMiniatureDetail(store, miniatureId);
    if (source === 'paintedRecord') {
      return insertFromRecord(store, original, fields);
    }
    const steps = original.steps.filter(step => isTypedStep(step) || step.currentLayer !== null);
    return insertMiniature(store, fields, original.miniature.schemeId, steps);
  });
}
