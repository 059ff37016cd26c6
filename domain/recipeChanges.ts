import { getPaintKey } from './bottle';
import type { Recipe } from './recipe';

/** What a painter can notice about a recipe, keyed by the name that the painter reads. */
const RECIPE_ASPECTS: Record<string, (recipe: Recipe) => unknown> = {
  mix: recipe => recipe.ingredients.map(({ bottle, parts }) => [getPaintKey(bottle), parts]),
  additives: recipe =>
    recipe.additives.map(({ bottle, label, parts }) => [
      bottle ? getPaintKey(bottle) : label,
      parts,
    ]),
  estimate: recipe => recipe.predictedHex,
  'batch size': recipe => [recipe.targetDrops, recipe.lossPercent],
  type: recipe => recipe.type,
  title: recipe => recipe.title,
  area: recipe => recipe.area,
  coats: recipe => recipe.coats,
  brush: recipe => recipe.brush,
  technique: recipe => recipe.technique,
  dilution: recipe => recipe.dilution,
};

/** Names the aspects in which two recipes differ. A bottle's stock is not part of a recipe. */
export function listRecipeChanges(previous: Recipe, current: Recipe): string[] {
  return Object.entries(RECIPE_ASPECTS)
    .filter(
      ([, getValue]) => JSON.stringify(getValue(previous)) !== JSON.stringify(getValue(current)),
    )
    .map(([name]) => name);
}
