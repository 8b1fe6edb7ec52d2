import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsOnline } from '@/api/connectivity';
import { listCustomers, type CustomerResponse } from '@/api/generated';
import { CURSOR_PAGINATION, refreshQueries, SHORT_LIVED_QUERY } from '@/api/queryClient';
import type { PagedQuery } from '@/components/PagedList';

const QUERY_KEY = 'customers';

/** The most recently used customers are first. An empty `searchTerm` lists them all. */
export function useCustomers(searchTerm: string): PagedQuery<CustomerResponse> {
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    queryKey: [QUERY_KEY, searchTerm],
    queryFn: ({ pageParam }) => listCustomers({ search: searchTerm, cursor: pageParam }),
    // Offline, the previous results would pass for the results of the new term.
    placeholderData: isOnline ? keepPreviousData : undefined,
    ...CURSOR_PAGINATION,
    ...(searchTerm !== '' && SHORT_LIVED_QUERY),
  });
}

export function refreshCustomers(): Promise<void> {
  return refreshQueries({ queryKey: [QUERY_KEY] });
}
