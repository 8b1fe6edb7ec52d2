import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import { millisecondsInWeek } from 'date-fns/constants';
import { isTransientError } from './RequestError';

export const CACHE_LIFETIME_MS = millisecondsInWeek;
const STALE_TIME_MS = 30_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failureCount, error) => failureCount === 0 && isTransientError(error),
    },
    // The default mode would pause an offline write and send it later, unannounced.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Options for a query, such as a search, that is neither persisted nor kept in memory for long. */
export const SHORT_LIVED_QUERY = { gcTime: STALE_TIME_MS, meta: { isShortLived: true } };

export type Page<Item> = { items: Item[]; next_cursor: string | null };

/** Options for an infinite query over one of the API's lists. */
export const CURSOR_PAGINATION: {
  initialPageParam: string | null;
  getNextPageParam: <Item>(page: Page<Item>) => string | null;
} = {
  initialPageParam: null,
  getNextPageParam: (page) => page.next_cursor,
};

/** Refetches after a change. Invalidation alone would keep a first load that began before it. */
export async function refreshQueries(filters: QueryFilters): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
