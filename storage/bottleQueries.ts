export interface BottleQueries {
  /** Takes keys made by `getPaintKey`. */
  findIdsByPaintKey(paintKeys: readonly string[]): Promise<string[]>;
  /** Those of `bottleIds` whose name another bottle shares. */
  findIdsWithAmbiguousName(bottleIds: readonly string[]): Promise<string[]>;
}
