import type { PaintColor } from 'miniature-paints';
import { type Paint, getPaintKey } from '../bottle';
import { getRequired, groupBy, uniqueBy } from '../collections';
import { raiseDarkChannels } from '../hex';
import { type PaintSearch, createPaintSearchInSlices } from '../paintSearch';
import { foldText } from '../text';
import { mapInTimeSlices } from '../timeSlicing';
import { CATALOG_BRANDS, normalizeBrandName } from './brands';
import { getDistinctName } from './paintNames';
import { derivePaintTraits } from './paintTraits';
import { getRangeName } from './ranges';

export type CatalogPaint = Paint & { isAdditive: boolean; paintKey: string };

export const CATALOG_CAVEAT = 'Swatches are approximate. The catalog dates from 2022.';

/** A name that repeats across ranges most often means the brush paint, so these sort after it. */
const SECONDARY_RANGE = /\b(Air|Airbrush|Arte Deco|Classic|Dry|Primer|Sprays?)\b/;

function toCatalogPaint(entry: PaintColor): CatalogPaint {
  const label = {
    brand: normalizeBrandName(entry.manufacturer),
    range: getRangeName(entry.set),
    name: getDistinctName(entry),
  };
  const traits = derivePaintTraits(label);
  return {
    ...label,
    ...traits,
    code: '',
    swatchHex: traits.isAdditive ? null : raiseDarkChannels(entry.hex),
    paintKey: getPaintKey(label),
  };
}

function getSortKey({ name, range }: CatalogPaint): string {
  return `${foldText(name)}\t${SECONDARY_RANGE.test(range) ? 1 : 0}${range}`;
}

/** Keeps the first entry for each paint key. */
function sortDistinctPaints(paints: readonly CatalogPaint[]): CatalogPaint[] {
  return uniqueBy(paints, paint => paint.paintKey)
    .map(paint => ({ paint, sortKey: getSortKey(paint) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ paint }) => paint);
}

async function importEntries(): Promise<PaintColor[]> {
  // Pantone and RAL are color standards, not paints.
  const { Pantone, RAL, ...otherExports } = await import('miniature-paints');
  // CommonJS interop adds a `default` export that is not a list.
  return Object.values<unknown>(otherExports)
    .filter((value): value is PaintColor[] => Array.isArray(value))
    .flat();
}

async function buildCatalog(): Promise<CatalogPaint[]> {
  const paints = await mapInTimeSlices(await importEntries(), toCatalogPaint);
  const paintsByBrand = groupBy(paints, paint => paint.brand);
  const sortedLists = await mapInTimeSlices(CATALOG_BRANDS, brand =>
    sortDistinctPaints(getRequired(paintsByBrand, brand)),
  );
  return sortedLists.flat();
}

let catalogPromise: Promise<CatalogPaint[]> | undefined;
let searchPromise: Promise<PaintSearch<CatalogPaint>> | undefined;

/** Built on the first call. Sorted by brand, in the order of CATALOG_BRANDS, then by name. */
export function loadCatalog(): Promise<CatalogPaint[]> {
  catalogPromise ??= buildCatalog();
  return catalogPromise;
}

/** Built on the first call. */
export function loadCatalogSearch(): Promise<PaintSearch<CatalogPaint>> {
  searchPromise ??= loadCatalog().then(paints => createPaintSearchInSlices(paints));
  return searchPromise;
}
