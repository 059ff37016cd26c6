const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,000" is one in some locales and a thousand in others.
const AMBIGUOUS_THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Accepts a decimal point or a decimal comma. Returns NaN for anything else. */
export function parseDecimal(text: string): number {
  const trimmed = text.trim();
  const isDecimal = DECIMAL_PATTERN.test(trimmed) && !AMBIGUOUS_THOUSANDS_PATTERN.test(trimmed);
  return isDecimal ? Number(trimmed.replace(',', '.')) : NaN;
}

/** Parts and percentages are computed as integer hundredths, which floating point keeps exact. */
export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

export function roundToHundredths(value: number): number {
  return toHundredths(value) / 100;
}

export function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
