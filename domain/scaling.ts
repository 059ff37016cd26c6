import { sumBy } from './collections';
import { MAX_TARGET_DROPS, lossPercentSchema, partsSchema, targetDropsSchema } from './layer';
import { toHundredths } from './numbers';
import { getInputError } from './validation';

export interface ScaledMix {
  total: number;
  /** One count for each entry of `parts`. */
  drops: number[];
}

interface Share {
  partsInHundredths: number;
  drops: number;
}

const WHOLE_IN_PERCENT_HUNDREDTHS = 10_000;

/** A suggested target may exceed the painter's by this many drops, or by this fraction. */
const NEARBY_TARGET_DROPS = 10;
const NEARBY_TARGET_FRACTION = 0.25;

function getTotalDrops(target: number, lossPercent: number): number {
  return Math.ceil(
    (target * (WHOLE_IN_PERCENT_HUNDREDTHS + toHundredths(lossPercent))) /
      WHOLE_IN_PERCENT_HUNDREDTHS,
  );
}

function getMinimumTarget(lossPercent: number, rowCount: number): number {
  let target = 1;
  while (getTotalDrops(target, lossPercent) < rowCount) {
    target += 1;
  }
  return target;
}

/** Ties go to the share with fewer parts, then to the earlier one. */
function findShareWithMostDrops(shares: Share[]): Share {
  return shares.reduce((best, share) => {
    const order = share.drops - best.drops || best.partsInHundredths - share.partsInHundredths;
    return order > 0 ? share : best;
  });
}

function distributeDrops(total: number, parts: readonly number[]): number[] {
  const totalParts = sumBy(parts, toHundredths);
  const shares = parts.map(toHundredths).map(partsInHundredths => ({
    partsInHundredths,
    drops: Math.max(1, Math.round((total * partsInHundredths) / totalParts)),
  }));
  const difference = total - sumBy(shares, share => share.drops);
  const largestShare = shares.reduce((largest, share) =>
    share.partsInHundredths > largest.partsInHundredths ? share : largest,
  );

  if (largestShare.drops + difference >= 1) {
    largestShare.drops += difference;
  } else {
    for (let excess = -difference; excess > 0; excess -= 1) {
      findShareWithMostDrops(shares).drops -= 1;
    }
  }
  return shares.map(share => share.drops);
}

/** Splits `target` drops, plus the loss allowance, among the rows. `error` is for the painter. */
export function scaleMix(
  target: number,
  lossPercent: number,
  parts: readonly number[],
): ScaledMix | { error: string } {
  const error =
    getInputError(targetDropsSchema, target) ??
    getInputError(lossPercentSchema, lossPercent) ??
    parts.map(value => getInputError(partsSchema, value)).find(Boolean);
  if (error) {
    return { error };
  }
  if (parts.length === 0) {
    return { error: 'Add a paint first.' };
  }
  const total = getTotalDrops(target, lossPercent);
  if (total < parts.length) {
    const minimumTarget = getMinimumTarget(lossPercent, parts.length);
    return {
      error: `Too few for ${parts.length} ingredients. Use a target of at least ${minimumTarget}.`,
    };
  }
  return { total, drops: distributeDrops(total, parts) };
}

/** Whether `total` drops can be split in exactly the ratio of `parts`. */
export function isRatioExact(total: number, parts: readonly number[]): boolean {
  const totalParts = sumBy(parts, toHundredths);
  return parts.every(value => (total * toHundredths(value)) % totalParts === 0);
}

/** The next target above `target` that keeps the ratio exact, or null if none is near. */
export function findExactTarget(
  target: number,
  lossPercent: number,
  parts: readonly number[],
): (ScaledMix & { target: number }) | null {
  const searchDistance = Math.max(NEARBY_TARGET_DROPS, target * NEARBY_TARGET_FRACTION);
  const lastCandidate = Math.min(MAX_TARGET_DROPS, target + searchDistance);
  for (let candidate = target + 1; candidate <= lastCandidate; candidate += 1) {
    const total = getTotalDrops(candidate, lossPercent);
    if (isRatioExact(total, parts)) {
      return { target: candidate, total, drops: distributeDrops(total, parts) };
    }
  }
  return null;
}
