import { groupBy, sumBy } from './collections';
import { MAX_PARTS, MIN_PARTS } from './layer';
import { clampNumber, getGreatestCommonDivisor, roundToHundredths, toHundredths } from './numbers';
import type { Mix, MixIngredient } from './recipe';

interface Identified {
  id: string;
}

function scaleParts(parts: number, factor: number): number {
  return clampNumber(roundToHundredths(parts * factor), MIN_PARTS, MAX_PARTS);
}

function scaleRows<Row extends { parts: number | null }>(
  rows: readonly Row[],
  factor: number,
): Row[] {
  return rows.map(row =>
    row.parts === null ? row : { ...row, parts: scaleParts(row.parts, factor) },
  );
}

function sumParts(rows: readonly { parts: number | null }[]): number {
  return sumBy(rows, row => row.parts ?? 0);
}

/** Gives each bottle one row, at the index of its first. */
function mergeIngredients<Source extends Identified>(
  ingredients: readonly MixIngredient<Source>[],
): MixIngredient<Source>[] {
  return [...groupBy(ingredients, row => row.bottle.id).values()].flatMap(rows =>
    rows.slice(0, 1).map(({ bottle }) => ({ bottle, parts: sumParts(rows) })),
  );
}

/** Rounds every row, first scaling the whole mix down if a row exceeds MAX_PARTS. */
function normalizeParts<Source>({ ingredients, additives }: Mix<Source>): Mix<Source> {
  const largestParts = Math.max(...[...ingredients, ...additives].map(row => row.parts ?? 0));
  const factor = largestParts > MAX_PARTS ? 100 / largestParts : 1;
  return { ingredients: scaleRows(ingredients, factor), additives: scaleRows(additives, factor) };
}

function multiplyParts<Row extends { parts: number | null }>(row: Row, factor: number): Row {
  return row.parts === null ? row : { ...row, parts: row.parts * factor };
}

/** Replaces every paint, and rescales measured additives so that the dilution is unchanged. */
export function replaceIngredients<Source extends Identified>(
  mix: Mix<Source>,
  ingredients: readonly MixIngredient<Source>[],
): Mix<Source> {
  const previousParts = sumParts(mix.ingredients);
  const factor = previousParts > 0 ? sumParts(ingredients) / previousParts : 1;
  return normalizeParts({
    ingredients: mergeIngredients(ingredients.filter(row => row.parts > 0)),
    additives: mix.additives.map(row => multiplyParts(row, factor)),
  });
}

/**
 * Replaces one bottle with one or more others, keeping its share of the mix. The whole mix is
 * multiplied where that avoids fractions: 1 red + 1 water, with 2 A + 1 B, is 2 A + 1 B + 3 water.
 */
export function substituteBottle<Source extends Identified>(
  mix: Mix<Source>,
  bottleId: string,
  substitutes: readonly MixIngredient<Source>[],
): Mix<Source> {
  const isReplaced = (row: { bottle: Source | null }) => row.bottle?.id === bottleId;
  const substituteParts = sumParts(substitutes);
  const replacedParts = sumParts([...mix.ingredients, ...mix.additives].filter(isReplaced));
  const factor = substitutes.length > 1 ? getIntegerFactor(replacedParts, substituteParts) : 1;

  function substituteRow<Row extends { bottle: Source | null; parts: number | null }>(
    row: Row,
  ): Row[] {
    if (!isReplaced(row)) {
      return [multiplyParts(row, factor)];
    }
    // An unmeasured row takes the parts of several substitutes, or their ratio would be lost.
    if (row.parts === null && substitutes.length > 1) {
      return substitutes.map(substitute => ({ ...row, ...substitute }));
    }
    return substitutes.map(({ bottle, parts }) =>
      multiplyParts({ ...row, bottle }, (factor * parts) / substituteParts),
    );
  }

  return normalizeParts({
    ingredients: mergeIngredients(mix.ingredients.flatMap(substituteRow)),
    additives: mix.additives.flatMap(substituteRow),
  });
}

/** The smallest integer that makes `parts` a multiple of `divisor`. */
function getIntegerFactor(parts: number, divisor: number): number {
  return (
    toHundredths(divisor) / getGreatestCommonDivisor(toHundredths(divisor), toHundredths(parts))
  );
}

export function removeBottle<Source extends Identified>(
  mix: Mix<Source>,
  bottleId: string,
): Mix<Source> {
  return {
    ingredients: mix.ingredients.filter(row => row.bottle.id !== bottleId),
    additives: mix.additives.filter(row => row.bottle?.id !== bottleId),
  };
}
