import { type Bottle, type Paint, getPaintKey } from '../bottle';
import { uniqueBy } from '../collections';
import { predictMix } from '../mixing';
import type { RecipeDraft } from '../recipe';
import type { SchemeFields } from '../scheme';
import { createBottleIndex } from './bottleIndex';

/** A scheme from a file. Its paints are not yet bottles of the inventory. */
export interface SharedScheme extends SchemeFields {
  recipes: RecipeDraft<Paint>[];
  /** The lines whose Mix cell disagrees with their numbered columns, from which they were read. */
  mixConflictLines: number[];
}

/** The bottle to use for each paint, by paint key. A paint without one goes on the wishlist. */
export type PaintLinks = ReadonlyMap<string, Bottle>;

/** Every paint and bottled additive, once, in order of first use. */
export function listSchemePaints({ recipes }: SharedScheme): Paint[] {
  const rows = recipes.flatMap(recipe => [...recipe.ingredients, ...recipe.additives]);
  return uniqueBy(
    rows.flatMap(row => row.bottle ?? []),
    getPaintKey,
  );
}

/** False for a medium or varnish that the scheme uses only as an additive. */
export function isUsedAsIngredient({ recipes }: SharedScheme, paint: Paint): boolean {
  const paintKey = getPaintKey(paint);
  return recipes.some(recipe =>
    recipe.ingredients.some(row => getPaintKey(row.bottle) === paintKey),
  );
}

/** Links each paint to its own bottle, or to the only unlinked one with a compatible label. */
export function linkPaints(paints: readonly Paint[], bottles: readonly Bottle[]): PaintLinks {
  const inventory = createBottleIndex(bottles);
  const linkedBottles = new Set(paints.flatMap(paint => inventory.findByPaintKey(paint) ?? []));
  const links = new Map<string, Bottle>();
  for (const paint of paints) {
    const [compatibleBottle, ...others] = inventory.listCompatibleBottles(paint);
    const isUnambiguous =
      compatibleBottle && others.length === 0 && !linkedBottles.has(compatibleBottle);
    const bottle = inventory.findByPaintKey(paint) ?? (isUnambiguous ? compatibleBottle : null);
    if (bottle) {
      links.set(getPaintKey(paint), bottle);
      linkedBottles.add(bottle);
    }
  }
  return links;
}

/** Each layer's estimate, from the linked bottles' swatches where there are any. */
export function predictLinkedHexes(
  { recipes }: SharedScheme,
  links: PaintLinks,
): (string | null)[] {
  const getHex = (paint: Paint) => (links.get(getPaintKey(paint)) ?? paint).swatchHex;
  return recipes.map(({ ingredients }) =>
    predictMix(ingredients.map(({ bottle, parts }) => ({ hex: getHex(bottle), parts }))),
  );
}
