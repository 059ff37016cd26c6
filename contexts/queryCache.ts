import { QueryClient, notifyManager } from '@tanstack/react-query';
import { TABLE_NAMES, type TableName } from '../domain/entities';

const RECIPE_TABLES = ['bottles', 'schemes', 'layers', 'ingredients', 'additives'] as const;

/**
 * Every query key starts with one of these scopes. Each lists the tables that its queries read,
 * and the tables whose deletions cascade into those.
 */
const TABLES_BY_SCOPE = {
  inventory: ['bottles'],
  schemes: [...RECIPE_TABLES, 'projects', 'miniatures'],
  projects: [...RECIPE_TABLES, 'projects', 'miniatures', 'brushSteps', 'photos'],
  photos: ['photos'],
  handbook: ['checklistTicks', 'projects', 'settings'],
  settings: ['settings', 'projects'],
  bundled: [],
} as const satisfies Record<string, readonly TableName[]>;

export type QueryScope = keyof typeof TABLES_BY_SCOPE;

/** Data changes only through commits, so it never expires, and nothing depends on a network. */
export function createQueryClient(): QueryClient {
  // The default is a timer, which delays an optimistic update until after the tap's frame.
  notifyManager.setScheduler(callback => queueMicrotask(callback));
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Refetches the focused screen's queries, and marks those of covered screens as outdated. Drops
 * the rest, so that no editor opens on stale data.
 */
export function refreshQueries(
  queryClient: QueryClient,
  changedTables: ReadonlySet<TableName>,
): void {
  const isLibraryReplaced = TABLE_NAMES.every(table => changedTables.has(table));
  for (const [scope, tables] of Object.entries(TABLES_BY_SCOPE)) {
    if (tables.some(table => changedTables.has(table))) {
      queryClient.removeQueries({
        queryKey: [scope],
        predicate: query => query.getObserversCount() === 0,
      });
      if (isLibraryReplaced) {
        // A swipe back would otherwise reveal the previous library.
        void queryClient.resetQueries({ queryKey: [scope], type: 'inactive' });
      }
      void queryClient.invalidateQueries({ queryKey: [scope] });
    }
  }
}

/** Call after a navigation, to fetch what the focused screen missed while it was covered. */
export function refetchOutdatedQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries(
    { type: 'active', predicate: query => query.isStaleByTime(Infinity) },
    { cancelRefetch: false },
  );
}
