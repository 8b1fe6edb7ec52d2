import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { CACHE_LIFETIME_MS } from './queryClient';

// Android cannot read an entry above 2 MB, and a character takes up to 3 bytes.
const MAX_CHARACTER_COUNT = 600_000;
const MAX_PAGE_COUNT = 10;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function trimQuery(query: PersistedQuery): PersistedQuery {
  let { data } = query.state;
  if (isInfiniteData(data)) {
    data = {
      pages: data.pages.slice(0, MAX_PAGE_COUNT),
      pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
    };
  }
  // A failed refetch leaves usable data beside an error, which does not survive JSON.
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Serializes the most recently updated queries that fit in MAX_CHARACTER_COUNT. */
export function serializeBoundedCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  // Lists are refetched rarely, but are what an offline start shows first.
  const lists = newestFirst.filter((query) => isInfiniteData(query.state.data));
  const others = newestFirst.filter((query) => !isInfiniteData(query.state.data));

  const queries = [];
  let characterCount = 0;
  for (const query of [...lists, ...others]) {
    characterCount += JSON.stringify(query).length;
    if (characterCount > MAX_CHARACTER_COUNT) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'query-cache',
    serialize: serializeBoundedCache,
  }),
  maxAge: CACHE_LIFETIME_MS,
  // Another release may expect other response shapes.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: (query: Query): boolean =>
      query.state.data !== undefined && !query.meta?.isShortLived,
  },
};
