import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

interface OperationKey {
  _id?: string;
  body?: unknown;
  query?: { search?: string };
}

/** Persists generated GET queries, except searches and those with `meta: { persist: false }`. */
function shouldPersistQuery({ queryKey, meta, state }: Query): boolean {
  const key = queryKey[0] as OperationKey;
  const isPlainRead = key._id !== undefined && !key.body && !key.query?.search;
  return isPlainRead && meta?.persist !== false && state.data !== undefined;
}

/** Android reads at most 2 MB of one AsyncStorage value, so a long list keeps its first page. */
function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Drops errors, because a serialized AxiosError includes the bearer token. */
function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'dito.queryCache',
      serialize: serializeCache,
    }),
    maxAge: CACHE_MAX_AGE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery, serializeData: keepFirstPage },
  };
}
