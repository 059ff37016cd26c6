import { type Bottle, type Coverage, type Paint, getCoverage, isInStock } from './bottle';
import { normalizeBrandName } from './catalog/brands';
import type { CatalogPaint } from './catalog/catalog';
import { getRequired, groupBy, indexById } from './collections';
import { findNearestByColor, getColorDistance, isWithinTolerance } from './colorDistance';
import type { InventoryLookup } from './inventory';
import { findMixes } from './mixFinder';
import { filterComparablePaints, getPaintKind, isColorless } from './paintKind';
import type { MixIngredient } from './recipe';
import { splitWords } from './search/searchTerms';

const SUBSTITUTE_COUNT = 5;

/** In CIEDE2000 units. */
const ALTERNATIVE_MIX_MARGIN = 2;

/** Less than one shared word of a name, so that the finish only breaks ties. */
const SAME_FINISH_SCORE = 0.5;
const STOP_WORDS = ['a', 'and', 'for', 'of', 'the'];

export interface Substitute<Item> {
  paint: Item;
  /** Null when it was ranked by name, because there is no color to compare. */
  distance: number | null;
}

export interface StockMix {
  hex: string;
  distance: number;
  ingredients: MixIngredient<Bottle>[];
}

export interface MixRequest {
  targetHex: string;
  coverage: Coverage;
  excludedBottleId?: string;
}

/** Any varnish can replace a varnish, but a color must share a word, such as "red". */
function rankByName<Item extends Paint>(original: Paint, paints: readonly Item[]): Item[] {
  const originalWords = new Set(
    splitWords(original.name).filter(word => !STOP_WORDS.includes(word)),
  );
  const minScore = isColorless(original) ? 0 : 1;
  const getScore = (paint: Paint) =>
    splitWords(paint.name).filter(word => originalWords.has(word)).length +
    (paint.finish === original.finish ? SAME_FINISH_SCORE : 0);
  return paints
    .map(paint => ({ paint, score: getScore(paint) }))
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score)
    .map(({ paint }) => paint);
}

function rankSubstitutes<Item extends Paint>(
  original: Paint,
  paints: readonly Item[],
  count: number,
): Substitute<Item>[] {
  if (original.swatchHex === null || isColorless(original)) {
    return rankByName(original, paints)
      .slice(0, count)
      .map(paint => ({ paint, distance: null }));
  }
  return findNearestByColor(original.swatchHex, paints, paint => paint.swatchHex, count).map(
    ({ item, distance }) => ({ paint: item, distance }),
  );
}

/** The comparable bottles in stock, nearest first. */
export function findStockSubstitutes(
  original: Bottle,
  bottles: readonly Bottle[],
): Substitute<Bottle>[] {
  const stock = bottles.filter(bottle => isInStock(bottle) && bottle.id !== original.id);
  const candidates = filterComparablePaints(original, stock);
  return rankSubstitutes(original, candidates, SUBSTITUTE_COUNT);
}

/**
 * The nearest comparable paint to buy from each other brand, nearest first. A store carries only
 * some brands, so the list continues past SUBSTITUTE_COUNT while the distance is within tolerance.
 */
export function findCatalogSubstitutes(
  original: Paint,
  catalog: readonly CatalogPaint[],
  inventory: InventoryLookup,
): Substitute<CatalogPaint>[] {
  const originalBrand = normalizeBrandName(original.brand);
  const paintsToBuy = catalog.filter(({ brand, paintKey }) => {
    const bottle = inventory.get(paintKey);
    return brand !== originalBrand && !(bottle && isInStock(bottle));
  });
  const paintsByBrand = groupBy(
    filterComparablePaints(original, paintsToBuy),
    paint => paint.brand,
  );
  const nearestOfEachBrand = [...paintsByBrand.values()]
    .flatMap(paints => rankSubstitutes(original, paints, 1))
    .map(({ paint }) => paint);
  return rankSubstitutes(original, nearestOfEachBrand, nearestOfEachBrand.length).filter(
    ({ distance }, index) =>
      index < SUBSTITUTE_COUNT || distance === null || isWithinTolerance(distance),
  );
}

function isMixable(bottle: Bottle): bottle is Bottle & { swatchHex: string } {
  return isInStock(bottle) && bottle.swatchHex !== null && getPaintKind(bottle) === 'color';
}

/** The mixes of bottles in stock that are within tolerance, or about as near as the best. */
export function findStockMixes(
  { targetHex, coverage, excludedBottleId }: MixRequest,
  bottles: readonly Bottle[],
): StockMix[] {
  const candidates = bottles
    .filter(isMixable)
    .filter(bottle => bottle.id !== excludedBottleId && getCoverage(bottle) === coverage);
  const bottlesById = indexById(candidates);
  const colors = candidates.map(({ id, swatchHex }) => ({ id, hex: swatchHex }));
  const mixes = findMixes(targetHex, colors).map(({ hex, ingredients }) => ({
    hex,
    distance: getColorDistance(targetHex, hex),
    ingredients: ingredients.map(({ id, parts }) => ({
      bottle: getRequired(bottlesById, id),
      parts,
    })),
  }));
  const maxDistance = (mixes[0]?.distance ?? 0) + ALTERNATIVE_MIX_MARGIN;
  return mixes.filter(({ distance }) => isWithinTolerance(distance) || distance <= maxDistance);
}
