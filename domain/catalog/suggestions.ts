import type { Paint } from '../bottle';
import { uniqueBy } from '../collections';
import { foldText } from '../text';
import { CATALOG_BRANDS, normalizeBrandName } from './brands';
import { listCatalogRanges } from './catalogFilter';

type BrandRange = Pick<Paint, 'brand' | 'range'>;

function removeDuplicates(values: string[]): string[] {
  return uniqueBy(values.filter(Boolean), foldText);
}

/** The painter's own brands, then the catalog's. */
export function listBrandSuggestions(inventory: readonly BrandRange[]): string[] {
  return removeDuplicates([...inventory.map(row => row.brand), ...CATALOG_BRANDS]);
}

/** The painter's own ranges of `brand`, then the catalog's. */
export function listRangeSuggestions(
  inventory: readonly BrandRange[],
  catalog: readonly BrandRange[],
  brand: string,
): string[] {
  const brandKey = foldText(brand);
  return removeDuplicates([
    ...inventory.filter(row => foldText(row.brand) === brandKey).map(row => row.range),
    ...listCatalogRanges(catalog, normalizeBrandName(brand)),
  ]);
}
