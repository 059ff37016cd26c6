import { type Bottle, type Paint, getPaintKey } from '../bottle';
import { normalizeBrandName } from '../catalog/brands';
import { groupBy } from '../collections';
import { areInConflict, getComparisonKey, isEmptyOrEqual } from './comparisonKey';

export interface BottleIndex {
  findByPaintKey(paint: Paint): Bottle | undefined;
  /** Also finds other spellings of the label, and bottles with a brand or range that it omits. */
  listCompatibleBottles(paint: Paint): Bottle[];
}

export function createBottleIndex(bottles: readonly Bottle[]): BottleIndex {
  // A name made of symbols has an empty comparison key.
  const getNameKey = ({ name }: Paint) => getComparisonKey(name) || name;
  const bottlesByNameKey = groupBy(bottles, getNameKey);
  const bottlesByPaintKey = new Map(bottles.map(bottle => [getPaintKey(bottle), bottle]));

  return {
    findByPaintKey: paint => bottlesByPaintKey.get(getPaintKey(paint)),
    listCompatibleBottles: paint =>
      (bottlesByNameKey.get(getNameKey(paint)) ?? []).filter(
        bottle =>
          isEmptyOrEqual(paint.range, bottle.range) &&
          isEmptyOrEqual(normalizeBrandName(paint.brand), normalizeBrandName(bottle.brand)) &&
          !areInConflict(paint.code, bottle.code),
      ),
  };
}
