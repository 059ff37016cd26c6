import type { Paint } from '../bottle';
import { groupBy } from '../collections';
import { type PaintSearch, createPaintSearch } from '../paintSearch';
import { PaintIndex } from '../search/paintIndex';
import { splitWords } from '../search/searchTerms';
import { getComparisonKey, haveEqualKeys, isEmptyOrEqual } from './comparisonKey';

type PaintLabel = Pick<Paint, 'brand' | 'name' | 'range' | 'paintType'>;

export interface CatalogResult {
  /** Set when the label points to exactly one color. */
  paint: Paint | null;
  /** Otherwise, the paints that the label may mean, best first. */
  suggestions: Paint[];
}

const MAX_SUGGESTION_COUNT = 6;
const MAX_SEARCH_RESULT_COUNT = 20;
/** Each word that two different ranges share adds 1. */
const SCORES = { longerName: 1, similarName: 10, sameName: 20, sameRange: 100 };
/** The catalog's way of separating two paints that have the same label. */
const QUALIFIER_PATTERN = / \((lighter|darker)\)$/;

function getNameKey({ name }: PaintLabel): string {
  return getComparisonKey(name.replace(QUALIFIER_PATTERN, ''));
}

/** One color may be sold in several ranges. The label then keeps its own, empty, range. */
function findSingleColor(paints: Paint[]): Paint | null {
  const [first, ...others] = paints;
  const isSameColor = ({ brand, swatchHex }: Paint) =>
    brand === first?.brand && swatchHex === first.swatchHex;
  if (!first || !others.every(isSameColor)) {
    return null;
  }
  return others.length === 0 ? first : { ...first, range: '' };
}

/** For a search result, a name of about the same length differs only by typos. */
function hasSimilarName(label: PaintLabel, paint: Paint): boolean {
  const lengthDifference = Math.abs(getNameKey(label).length - getNameKey(paint).length);
  return lengthDifference <= splitWords(label.name).length;
}

/** Zero means that `paint` is not worth suggesting. */
function scoreSuggestion(label: PaintLabel, paint: Paint): number {
  const isInRange = isEmptyOrEqual(label.range, paint.range);
  // Acrylic is the default type, so it says nothing. An ink called Black is not the paint Black.
  const hasOtherType = label.paintType !== 'acrylic' && label.paintType !== paint.paintType;
  if (!isInRange && hasOtherType) {
    return 0;
  }
  if (!hasSimilarName(label, paint)) {
    return isInRange ? SCORES.longerName : 0;
  }
  const rangeWords = splitWords(paint.range);
  const sharedWordCount = splitWords(label.range).filter(word => rangeWords.includes(word)).length;
  const hasSameName = getNameKey(label) === getNameKey(paint);
  return (
    (hasSameName ? SCORES.sameName : SCORES.similarName) +
    (isInRange ? SCORES.sameRange : sharedWordCount)
  );
}

/** A label's brand must come from `normalizeBrandName`. */
export function createCatalogLookup(
  catalog: readonly Paint[],
  searchCatalog: PaintSearch<Paint>,
): (label: PaintLabel) => CatalogResult {
  const paintsByNameKey = groupBy(catalog, getNameKey);
  const labelIndex = new PaintIndex();

  /** `searchCatalog` also finds paints by their color in words. A second search drops those. */
  function searchLabels(query: string): Paint[] {
    const results = searchCatalog(query).slice(0, MAX_SEARCH_RESULT_COUNT);
    const labels = results.map(paint => ({ ...paint, swatchHex: null, paint }));
    return labels.length === 0
      ? []
      : createPaintSearch(labels, labelIndex)(query).map(({ paint }) => paint);
  }

  return label => {
    const nameKey = getNameKey(label);
    const namesakes = paintsByNameKey.get(nameKey) ?? [];
    const exactPaints = namesakes.filter(
      paint =>
        isEmptyOrEqual(label.brand, paint.brand) &&
        isEmptyOrEqual(label.range, paint.range) &&
        (!QUALIFIER_PATTERN.test(label.name) || haveEqualKeys(label.name, paint.name)),
    );
    const singleColor = findSingleColor(exactPaints);
    if (singleColor || nameKey === '') {
      return { paint: singleColor, suggestions: [] };
    }
    if (exactPaints.length > 0) {
      return { paint: null, suggestions: exactPaints.slice(0, MAX_SUGGESTION_COUNT) };
    }

    const candidates = new Set([
      ...namesakes.filter(
        paint =>
          isEmptyOrEqual(label.brand, paint.brand) || haveEqualKeys(label.range, paint.range),
      ),
      ...searchLabels(`${label.brand} ${label.name}`),
    ]);
    const suggestions = [...candidates]
      .map(paint => ({ paint, score: scoreSuggestion(label, paint) }))
      .filter(({ score }) => score > 0)
      .sort((first, second) => second.score - first.score)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({ paint }) => paint);
    return { paint: null, suggestions };
  };
}
