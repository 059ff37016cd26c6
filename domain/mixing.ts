import { sumBy } from './collections';
import { parseHex, toHex, toRgb } from './hex';
import { clampNumber } from './numbers';

export const ESTIMATE_CAVEAT = 'An estimate. Confirm on primed plastic.';

const MIN_REFLECTANCE = 0.001;
const CHANNEL_INDEXES = [0, 1, 2] as const;
const TEST_STRIP_PARTS = 10;

interface MixInput {
  hex: string | null;
  parts: number;
}

/** Converts an sRGB channel (0 to 255) to its Kubelka–Munk ratio of absorption to scattering. */
export function toKsRatio(channel: number): number {
  const encoded = channel / 255;
  const linear = encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
  const reflectance = clampNumber(linear, MIN_REFLECTANCE, 1);
  return (1 - reflectance) ** 2 / (2 * reflectance);
}

/** The inverse of `toKsRatio`, unrounded. */
export function fromKsRatio(ksRatio: number): number {
  const reflectance = 1 + ksRatio - Math.sqrt(ksRatio ** 2 + 2 * ksRatio);
  const encoded =
    reflectance <= 0.0031308 ? reflectance * 12.92 : 1.055 * reflectance ** (1 / 2.4) - 0.055;
  return encoded * 255;
}

function hasHex(row: MixInput): row is MixInput & { hex: string } {
  return row.hex !== null;
}

/** Estimates the wet blend. Returns null if there is no paint, or one has no valid hex. */
export function predictMix(inputs: readonly MixInput[]): string | null {
  const rows = inputs
    .filter(row => row.parts > 0)
    .map(({ hex, parts }) => ({ hex: parseHex(hex ?? ''), parts }));
  if (!rows.every(hasHex)) {
    return null;
  }
  const distinctHexes = [...new Set(rows.map(row => row.hex))];
  if (distinctHexes.length <= 1) {
    // Not computed, because MIN_REFLECTANCE would turn #000000 into #030303.
    return distinctHexes[0] ?? null;
  }
  const totalParts = sumBy(rows, row => row.parts);
  return toHex(
    CHANNEL_INDEXES.map(index =>
      fromKsRatio(sumBy(rows, row => toKsRatio(toRgb(row.hex)[index]) * row.parts) / totalParts),
    ),
  );
}

export interface TestStripStep {
  partsA: number;
  partsB: number;
  hex: string;
}

/** Eleven steps from all A to all B. Empty if either paint has no swatch. */
export function createTestStrip(hexA: string | null, hexB: string | null): TestStripStep[] {
  if (hexA === null || hexB === null) {
    return [];
  }
  return Array.from({ length: TEST_STRIP_PARTS + 1 }, (_, partsB) => partsB).flatMap(partsB => {
    const partsA = TEST_STRIP_PARTS - partsB;
    const hex = predictMix([
      { hex: hexA, parts: partsA },
      { hex: hexB, parts: partsB },
    ]);
    return hex === null ? [] : [{ partsA, partsB, hex }];
  });
}
