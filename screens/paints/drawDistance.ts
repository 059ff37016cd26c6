/** FlashList's default on phones, in points. It ignores a change back to `undefined`. */
const BROWSE_DRAW_DISTANCE = 250;
const SEARCH_DRAW_DISTANCE = 35;

/** Every keystroke replaces all the rendered rows, so a search renders few beyond the screen. */
export function getDrawDistance(query: string): number {
  return query === '' ? BROWSE_DRAW_DISTANCE : SEARCH_DRAW_DISTANCE;
}
