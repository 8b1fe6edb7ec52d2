import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getOrder,
  listOrders,
  summarizeOrders,
  type DailyOrderSummary,
  type OrderDetail,
  type OrderListItem,
  type OrderTab,
} from '@/api/generated';
import { CURSOR_PAGINATION, refreshQueries, SHORT_LIVED_QUERY } from '@/api/queryClient';
import type { PagedQuery } from '@/components/PagedList';

// A new driver or photo is no status change, so no event announces it.
const DETAIL_POLL_INTERVAL_MS = 30_000;

export const ORDER_KEYS = {
  tab: 'orderTab',
  search: 'orderSearch',
  detail: 'orderDetail',
  summary: 'orderSummary',
};

export function useTabOrders(tab: OrderTab): PagedQuery<OrderListItem> {
  return useInfiniteQuery({
    queryKey: [ORDER_KEYS.tab, tab],
    queryFn: ({ pageParam }) => listOrders({ tab, cursor: pageParam }),
    // It matches rows by index, so inserting one row would copy, and render, every row below.
    structuralSharing: false,
    ...CURSOR_PAGINATION,
  });
}

export function useOrderSearch(searchTerm: string): PagedQuery<OrderListItem> {
  return useInfiniteQuery({
    queryKey: [ORDER_KEYS.search, searchTerm],
    queryFn: ({ pageParam }) => listOrders({ search: searchTerm, cursor: pageParam }),
    ...CURSOR_PAGINATION,
    ...SHORT_LIVED_QUERY,
  });
}

export function useOrderDetail(orderId: string): UseQueryResult<OrderDetail> {
  return useQuery({
    queryKey: [ORDER_KEYS.detail, orderId],
    queryFn: () => getOrder(orderId),
    refetchInterval: DETAIL_POLL_INTERVAL_MS,
  });
}

export function refreshOrderDetail(orderId: string): Promise<void> {
  return refreshQueries({ queryKey: [ORDER_KEYS.detail, orderId] });
}

export function useDailySummary(): UseQueryResult<DailyOrderSummary> {
  return useQuery({ queryKey: [ORDER_KEYS.summary], queryFn: summarizeOrders });
}
