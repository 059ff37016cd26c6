import { NavigationContext } from '@react-navigation/native';
import { type UseQueryResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useReducer } from 'react';
import { useServiceContext } from '../contexts/ServicesContext';
import type { QueryScope } from '../contexts/queryCache';
import type { ServiceContext } from '../services/context';

interface Options {
  enabled?: boolean;
  structuralSharing?: boolean;
}

/**
 * Reads through a service. The result is refetched after every commit that affects its scope: at
 * once on the focused screen, and on a covered screen when it is focused again.
 */
export function useServiceQuery<Data>(
  queryKey: readonly [scope: QueryScope, name: string, ...parameters: unknown[]],
  readData: (context: ServiceContext) => Promise<Data>,
  { enabled = true, ...options }: Options = {},
): Pick<UseQueryResult<Data>, 'data' | 'isError' | 'refetch'> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const navigation = useContext(NavigationContext);
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);

  // Unlike `useIsFocused`, this does not render a screen again in order to cover it.
  const isCovered = () => navigation?.isFocused() === false;
  const getCachedData = () => queryClient.getQueryData(queryKey);
  const query = useQuery({
    queryKey: [...queryKey],
    queryFn: () => readData(context),
    enabled: () => enabled && !isCovered(),
    // A covered screen renders only to drop data that has been reset.
    notifyOnChangeProps: () =>
      isCovered() && getCachedData() !== undefined ? [] : ['data', 'isError'],
    ...options,
  });

  // The covering screen may have refetched the same query.
  useEffect(() =>
    navigation?.addListener('focus', () => {
      if (getCachedData() !== query.data) {
        renderAgain();
      }
    }),
  );

  return query;
}
