import type { Bottle, Paint } from './bottle';
import type { CatalogPaint } from './catalog/catalog';
import type { InventoryLookup } from './inventory';

export type ChoicePurpose = 'paint' | 'additive';

interface PaintChoices {
  bottles: Bottle[];
  catalogPaints: CatalogPaint[];
}

interface ChoiceOptions {
  purpose: ChoicePurpose;
  isSearching: boolean;
  inventory: InventoryLookup;
  excludedBottleIds: readonly string[];
}

/** Mediums have no swatch, and texture pastes are technical paints. */
function isLikelyAdditive({ swatchHex, paintType }: Paint): boolean {
  return swatchHex === null || paintType === 'technical' || paintType === 'other';
}

function sortAdditivesFirst<Item extends Paint>(paints: Item[]): Item[] {
  return [...paints.filter(isLikelyAdditive), ...paints.filter(paint => !isLikelyAdditive(paint))];
}

/**
 * Lists no paint twice. Browsing the catalog shows only what suits `purpose`, while a search
 * finds anything.
 */
export function selectPaintChoices(
  candidates: PaintChoices,
  { purpose, isSearching, inventory, excludedBottleIds }: ChoiceOptions,
): PaintChoices {
  const isForAdditive = purpose === 'additive';
  const bottles = candidates.bottles.filter(bottle => !excludedBottleIds.includes(bottle.id));
  const catalogPaints = candidates.catalogPaints.filter(
    paint => (isSearching || paint.isAdditive === isForAdditive) && !inventory.has(paint.paintKey),
  );
  return isForAdditive
    ? { bottles: sortAdditivesFirst(bottles), catalogPaints: sortAdditivesFirst(catalogPaints) }
    : { bottles, catalogPaints };
}
