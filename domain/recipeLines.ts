import type { LayerScaling } from './layer';
import type { Mix, RecipeBottle, RecipeDraft } from './recipe';
import { type ScaledMix, scaleMix } from './scaling';
import { DEFAULT_SETTINGS } from './settings';
import { formatCount, joinDetails } from './text';

/** A paint or an additive, as screens and documents list it. */
export interface MixLine<Source = RecipeBottle> {
  /** Includes brand and range when the name alone is ambiguous. */
  name: string;
  bottle: Source | null;
  parts: number | null;
  isAdditive: boolean;
}

export interface RecipeLine<Source = RecipeBottle> extends MixLine<Source> {
  /** Null without saved scaling, and for an additive that is not measured. */
  drops: number | null;
}

export function formatBottleName({ name, brand, range, isNameAmbiguous }: RecipeBottle): string {
  const qualifier = `${brand} ${range}`.trim();
  return isNameAmbiguous && qualifier ? `${name} (${qualifier})` : name;
}

/** Paints first, then additives. */
export function getMixLines<Source extends RecipeBottle>(mix: Mix<Source>): MixLine<Source>[] {
  return [
    ...mix.ingredients.map(({ bottle, parts }) => ({
      name: formatBottleName(bottle),
      bottle,
      parts,
      isAdditive: false,
    })),
    ...mix.additives.map(({ bottle, label, parts }) => ({
      name: bottle ? formatBottleName(bottle) : label,
      bottle,
      parts,
      isAdditive: true,
    })),
  ];
}

/** The parts of every measured row, in the order of `getMixLines`. */
export function getMeasuredParts(mix: Mix<unknown>): number[] {
  return [...mix.ingredients, ...mix.additives].flatMap(row => row.parts ?? []);
}

/** Null without saved scaling, or when the saved target is too small for the current rows. */
export function getSavedScaling(recipe: LayerScaling & Mix<unknown>): ScaledMix | null {
  if (recipe.targetDrops === null) {
    return null;
  }
  const result = scaleMix(recipe.targetDrops, recipe.lossPercent ?? 0, getMeasuredParts(recipe));
  return 'error' in result ? null : result;
}

export function getRecipeLines<Source extends RecipeBottle>(
  recipe: RecipeDraft<Source>,
): RecipeLine<Source>[] {
  const lines = getMixLines(recipe);
  const measuredLines = lines.filter(line => line.parts !== null);
  const drops = getSavedScaling(recipe)?.drops ?? [];
  return lines.map(line => ({ ...line, drops: drops[measuredLines.indexOf(line)] ?? null }));
}

/** "1 Scarlet + 3 Bone + Water". Parts are left out when only one row has any. */
export function formatMix(mix: Mix): string {
  const hasRatio = getMeasuredParts(mix).length > 1;
  return getMixLines(mix)
    .map(({ name, parts }) => (hasRatio && parts !== null ? `${parts} ${name}` : name))
    .join(' + ');
}

/** "Khorne Red · 2 coats". */
export function formatRecipeSummary(recipe: RecipeDraft): string {
  return joinDetails(
    formatMix(recipe) || 'No paint',
    recipe.coats > 1 && formatCount(recipe.coats, 'coat'),
  );
}

export function formatParts(parts: number | null): string {
  return parts === null ? 'As needed' : formatCount(parts, 'part');
}

/** A label of the painter's own is shown as typed, since its language is unknown. */
export function formatDrops(count: number, dropLabel: string): string {
  return dropLabel === DEFAULT_SETTINGS.dropLabel
    ? formatCount(count, dropLabel)
    : `${count} ${dropLabel}`;
}
