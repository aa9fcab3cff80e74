import { MutationCache, QueryClient } from '@tanstack/react-query';

import { toApiError } from './errors';
import { CACHE_MAX_AGE_MS } from './persistence';
import { isLongList } from './refresh';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_MAX_AGE_MS,
        // The WebSocket reconnects on both occasions, which refreshes a long list's first page.
        refetchOnReconnect: (query) => !isLongList(query) && 'always',
        refetchOnWindowFocus: (query) => !isLongList(query) && 'always',
        // A timeout has already cost 15 seconds, so the user decides whether to retry it.
        retry: (failureCount, error) =>
          failureCount === 0 && toApiError(error).code === 'network_error',
      },
      // The default would queue a mutation while offline and send it later, unattended.
      mutations: { networkMode: 'always' },
    },
    // One action changes many resources, so every successful mutation refetches what is on screen.
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _onMutateResult, mutation) => {
        if (mutation.meta?.invalidate !== false) void queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}
