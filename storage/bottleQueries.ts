import type { Bottle } from '../domain/bottle';

export type BottleKeyRow = Pick<Bottle, 'id' | 'status'> & { paintKey: string };

export interface BottleQueries {
  /** Takes keys made by `getPaintKey`. */
  findIdsByPaintKey(paintKeys: readonly string[]): Promise<string[]>;
  /** Those of `bottleIds` whose name another bottle shares. */
  findIdsWithAmbiguousName(bottleIds: readonly string[]): Promise<string[]>;
  listPaintKeys(): Promise<BottleKeyRow[]>;
  /** Distinct pairs, the one with the most bottles first. */
  listBrandRanges(): Promise<Pick<Bottle, 'brand' | 'range'>[]>;
  /**
   * The unfinished projects that have yet to use each bottle, latest project first. A step that
   * is not done needs its frozen recipe if it has one, and otherwise its layer's.
   */
  findProjectsNeedingBottles(
    bottleIds: readonly string[],
  ): Promise<{ bottleId: string; projectName: string }[]>;
}
