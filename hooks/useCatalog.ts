import { useMemo } from 'react';
import { loadCatalog, loadCatalogSearch } from '../domain/catalog/catalog';
import { addPaints } from '../services/bottles/bottles';
import { useAction } from './useAction';
import { useInventoryLookupQuery } from './useBottles';
import { useServiceQuery } from './useServiceQuery';

export const useCatalogQuery = (isEnabled = true) =>
  useServiceQuery(['bundled', 'catalog'], loadCatalog, { enabled: isEnabled });

/** The catalog's results for `query`, with the inventory to check them against. */
export function useCatalogResultsQuery(query: string) {
  const catalogQuery = useCatalogQuery();
  const searchQuery = useServiceQuery(['bundled', 'catalogSearch'], loadCatalogSearch);
  const inventoryQuery = useInventoryLookupQuery();
  const queries = [catalogQuery, searchQuery, inventoryQuery];
  const { data: catalog } = catalogQuery;
  const { data: search } = searchQuery;
  const { data: inventory } = inventoryQuery;

  const data = useMemo(() => {
    const paints = query === '' ? catalog : search?.(query);
    return paints && inventory && { paints, inventory };
  }, [catalog, inventory, query, search]);

  return {
    data,
    isError: queries.some(({ isError }) => isError),
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}

export const useAddPaints = () => useAction(addPaints);
