import type { Paint } from '../bottle';
import { loadCatalog, loadCatalogSearch } from '../catalog/catalog';
import { type PaintSearch, createPaintSearch } from '../paintSearch';
import { PaintIndex } from '../search/paintIndex';
import { splitWords } from '../search/searchTerms';
import { mapInTimeSlices } from '../timeSlicing';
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
/** A search takes milliseconds on a phone, so 20,000 unknown names would take minutes. */
const MAX_SEARCH_COUNT = 2000;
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

/** An ink called Black is not the paint Black. Acrylic is the default, so it excludes only primers. */
function hasCompatibleType({ paintType }: PaintLabel, paint: Paint): boolean {
  return paintType === 'acrylic' ? paint.paintType !== 'primer' : paint.paintType === paintType;
}

/** Zero means that `paint` is not worth suggesting. */
function scoreSuggestion(label: PaintLabel, paint: Paint): number {
  const isInRange = isEmptyOrEqual(label.range, paint.range);
  if (!isInRange && !hasCompatibleType(label, paint)) {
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

function rankSuggestions(label: PaintLabel, paints: Paint[]): Paint[] {
  return [...new Set(paints)]
    .map(paint => ({ paint, score: scoreSuggestion(label, paint) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ paint }) => paint);
}

/** The returned search finds nothing after MAX_SEARCH_COUNT calls. */
function createLabelSearch(searchCatalog: PaintSearch<Paint>): PaintSearch<Paint> {
  const labelIndex = new PaintIndex();
  let searchCount = 0;
  return query => {
    searchCount += 1;
    const results = searchCount <= MAX_SEARCH_COUNT ? searchCatalog(query) : [];
    if (results.length === 0) {
      return [];
    }
    // `searchCatalog` also finds paints by their color in words. Searching again drops those.
    const labels = results
      .slice(0, MAX_SEARCH_RESULT_COUNT)
      .map(paint => ({ ...paint, swatchHex: null, paint }));
    return createPaintSearch(labels, labelIndex)(query).map(({ paint }) => paint);
  };
}

async function buildNameIndex(): Promise<Map<string, Paint[]>> {
  const paintsByNameKey = new Map<string, Paint[]>();
  await mapInTimeSlices(await loadCatalog(), paint => {
    const nameKey = getNameKey(paint);
    paintsByNameKey.set(nameKey, [...(paintsByNameKey.get(nameKey) ?? []), paint]);
  });
  return paintsByNameKey;
}

let nameIndexPromise: Promise<Map<string, Paint[]>> | undefined;

/** Create one for each import. A label's brand must come from `normalizeBrandName`. */
export async function createCatalogLookup(): Promise<(label: PaintLabel) => CatalogResult> {
  nameIndexPromise ??= buildNameIndex();
  const paintsByNameKey = await nameIndexPromise;
  const searchLabels = createLabelSearch(await loadCatalogSearch());

  return label => {
    const nameKey = getNameKey(label);
    const sameNamePaints = paintsByNameKey.get(nameKey) ?? [];
    const exactPaints = sameNamePaints.filter(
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
      return { paint: null, suggestions: rankSuggestions(label, exactPaints) };
    }
    const nearPaints = [
      ...sameNamePaints.filter(
        paint =>
          isEmptyOrEqual(label.brand, paint.brand) || haveEqualKeys(label.range, paint.range),
      ),
      ...searchLabels(`${label.brand} ${label.name}`),
    ];
    return { paint: null, suggestions: rankSuggestions(label, nearPaints) };
  };
}
