import { convertRgbToLab65, differenceCiede2000 } from 'culori/fn';
import { type Rgb, toRgb } from './hex';

/** Beyond this CIEDE2000 difference, one color cannot substitute for another. */
const DISTANCE_TOLERANCE = 5;

const DISTANCE_LABELS = [
  { maxDistance: 1.5, label: 'Very close' },
  { maxDistance: 3, label: 'Fairly close' },
  { maxDistance: DISTANCE_TOLERANCE, label: 'Slightly different' },
  { maxDistance: 12, label: 'Clearly different' },
];

/** CIEDE2000 divides a lightness difference by at most this, which gives a cheap lower bound. */
const MAX_LIGHTNESS_WEIGHT = 1.75;

const getCiede2000 = differenceCiede2000();

function toLab(rgb: Rgb) {
  return convertRgbToLab65({ r: rgb[0] / 255, g: rgb[1] / 255, b: rgb[2] / 255 });
}

export type DistanceFunction = (rgb: Rgb) => number;

/** Like `getColorDistance`, but converts `targetHex` once for many comparisons. */
export function createDistanceFunction(targetHex: string): DistanceFunction {
  const targetLab = toLab(toRgb(targetHex));
  return rgb => getCiede2000(targetLab, toLab(rgb));
}

/** The CIEDE2000 difference: 0 for equal colors, about 1 when just noticeable. */
export function getColorDistance(hexA: string, hexB: string): number {
  return createDistanceFunction(hexA)(toRgb(hexB));
}

interface Ranked<Item> {
  item: Item;
  distance: number;
}

/** The `count` items nearest to `targetHex`, nearest first. Skips items without a color. */
export function findNearestByColor<Item>(
  targetHex: string,
  items: readonly Item[],
  getHex: (item: Item) => string | null,
  count: number,
): Ranked<Item>[] {
  const targetLab = toLab(toRgb(targetHex));
  const nearest: Ranked<Item>[] = [];
  for (const item of items) {
    const hex = getHex(item);
    if (hex === null) {
      continue;
    }
    const lab = toLab(toRgb(hex));
    const maxDistance = nearest[count - 1]?.distance ?? Infinity;
    if (Math.abs(lab.l - targetLab.l) / MAX_LIGHTNESS_WEIGHT >= maxDistance) {
      continue;
    }
    const distance = getCiede2000(targetLab, lab);
    if (distance < maxDistance) {
      nearest.push({ item, distance });
      nearest.sort((first, second) => first.distance - second.distance).splice(count);
    }
  }
  return nearest;
}

export function isWithinTolerance(distance: number): boolean {
  return distance <= DISTANCE_TOLERANCE;
}

export function describeDistance(distance: number): string {
  return (
    DISTANCE_LABELS.find(({ maxDistance }) => distance <= maxDistance)?.label ?? 'Very different'
  );
}
