import { type UseQueryOptions, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useServiceContext } from '../contexts/ServicesContext';
import type { QueryScope } from '../contexts/queryCache';
import type { ServiceContext } from '../services/context';

/** Reads through a service. The result is refetched after every commit that affects its scope. */
export function useServiceQuery<Data>(
  queryKey: readonly [scope: QueryScope, name: string, ...parameters: unknown[]],
  readData: (context: ServiceContext) => Promise<Data>,
  options?: Pick<
    UseQueryOptions<Data>,
    'enabled' | 'gcTime' | 'placeholderData' | 'structuralSharing'
  >,
): UseQueryResult<Data> {
  const context = useServiceContext();
  return useQuery({ queryKey: [...queryKey], queryFn: () => readData(context), ...options });
}
