import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';
import type {PersistQueryClientOptions} from '@tanstack/react-query-persist-client';
import {keepFirstPage} from './pagination';
import {hasErrorCode} from '../api/errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query's data on the phone, for offline use and instant starts. */
      persist?: boolean;
    };
  }
}

export function createQueryClient(): QueryClient {
  /** A refusal of premium content shows that the cached entitlement is out of date. */
  function handleError(error: Error): void {
    if (hasErrorCode(error, 'entitlement_required')) {
      queryClient.invalidateQueries({queryKey: ['entitlement']});
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({onError: handleError}),
    mutationCache: new MutationCache({onError: handleError}),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: 30_000,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        // A failure shows the cached data with Retry at once, rather than after more timeouts.
        retry: false,
      },
      // Writes that must survive being offline go through the outbox. The others fail visibly.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
  return queryClient;
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'queries',
  }),
  maxAge: Infinity,
  // Increase this when a persisted response changes shape; the stored cache is then discarded.
  buster: '1',
  dehydrateOptions: {
    // The default would drop a query's data from storage when a refetch fails.
    shouldDehydrateQuery: query =>
      query.meta?.persist === true && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
    serializeData: keepFirstPage,
  },
};
