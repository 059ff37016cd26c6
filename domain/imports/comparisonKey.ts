import { splitWords, toUsSpelling } from '../search/searchTerms';

/** Ignores case, accents, spacing, punctuation and UK spelling: "Blue-Grey" gives "bluegray". */
export function getComparisonKey(text: string): string {
  return toUsSpelling(splitWords(text).join(''));
}

export function haveEqualKeys(first: string, second: string): boolean {
  return first === second || getComparisonKey(first) === getComparisonKey(second);
}

/** A file may omit a value, which then agrees with any `actual` one. */
export function isEmptyOrEqual(stated: string, actual: string): boolean {
  return stated === '' || haveEqualKeys(stated, actual);
}

/** Whether both values are present, and differ. */
export function areInConflict(first: string | null, second: string | null): boolean {
  return Boolean(first && second && !haveEqualKeys(first, second));
}
