import { useCallback, useState } from 'react';
import type { CatalogPaint } from '../../../domain/catalog/catalog';

/** `selection` iterates in the order in which its paints were selected. */
export function useCatalogSelection() {
  const [selection, setSelection] = useState<ReadonlySet<CatalogPaint>>(new Set());

  const setPaintsSelected = useCallback((paints: readonly CatalogPaint[], isSelected: boolean) => {
    setSelection(previous => {
      const next = new Set(previous);
      paints.forEach(paint => (isSelected ? next.add(paint) : next.delete(paint)));
      return next;
    });
  }, []);

  return { selection, setPaintsSelected };
}

export type CatalogSelection = ReturnType<typeof useCatalogSelection>;
