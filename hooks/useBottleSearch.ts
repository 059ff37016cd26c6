import { useEffect, useMemo, useState } from 'react';
import type { Bottle } from '../domain/bottle';
import { type PaintSearch, createPaintSearchInSlices } from '../domain/paintSearch';
import { PaintIndex } from '../domain/search/paintIndex';

// Shared by every screen and kept across commits, so each bottle is indexed once.
const inventoryIndex = new PaintIndex();

/** Returns the results for `query`, or undefined while a query waits for the first index. */
export function useBottleSearch(bottles: Bottle[], query: string): Bottle[] | undefined {
  const [search, setSearch] = useState<PaintSearch<Bottle>>();

  useEffect(() => {
    let isCurrent = true;
    async function indexBottles() {
      const nextSearch = await createPaintSearchInSlices(bottles, inventoryIndex);
      if (isCurrent) {
        setSearch(() => nextSearch);
      }
    }
    // Indexing starts after the frame that shows the list.
    const frameId = requestAnimationFrame(() => setTimeout(() => void indexBottles(), 0));
    return () => {
      cancelAnimationFrame(frameId);
      isCurrent = false;
    };
  }, [bottles]);

  return useMemo(() => (query === '' ? bottles : search?.(query)), [bottles, query, search]);
}
