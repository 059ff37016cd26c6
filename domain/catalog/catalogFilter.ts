import type { Paint } from '../bottle';

type BrandRange = Pick<Paint, 'brand' | 'range'>;

/** An empty brand or range accepts any. */
export type CatalogFilter = BrandRange;

export const EMPTY_CATALOG_FILTER: CatalogFilter = { brand: '', range: '' };

export function filterCatalog<Item extends BrandRange>(
  paints: readonly Item[],
  { brand, range }: CatalogFilter,
): Item[] {
  return paints.filter(
    paint => (brand === '' || paint.brand === brand) && (range === '' || paint.range === range),
  );
}

/** The brand's ranges in alphabetical order. */
export function listCatalogRanges(catalog: readonly BrandRange[], brand: string): string[] {
  const ranges = catalog.filter(paint => paint.brand === brand).map(paint => paint.range);
  return [...new Set(ranges)].sort();
}
