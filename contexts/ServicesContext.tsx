import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, createContext, useEffect, useState } from 'react';
import type { ServiceContext } from '../services/context';
import { createQueryClient, refreshQueries } from './queryCache';
import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext<ServiceContext | null>(null);

interface Props {
  context: ServiceContext;
  children: ReactNode;
}

/** Provides the services' context, and a query cache that follows its repository's commits. */
export function ServicesProvider({ context, children }: Props) {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => context.repository.addCommitListener(tables => refreshQueries(queryClient, tables)),
    [context, queryClient],
  );

  return (
    <ServicesContext value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServiceContext(): ServiceContext {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
