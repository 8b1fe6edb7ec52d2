import {
  infiniteQueryOptions,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isAfter } from 'date-fns/isAfter';
import {
  getOrder,
  listOrders,
  summarizeOrders,
  type DailyOrderSummary,
  type OrderDetail,
  type OrderListItem,
  OrderTab,
  type PositionResponse,
} from '@/api/generated';
import {
  CURSOR_PAGINATION,
  queryClient,
  refreshQueries,
  SHORT_LIVED_QUERY,
} from '@/api/queryClient';
import type { PagedQuery } from '@/components/PagedList';
import { isWithCourier } from './orderStatus';

// A new driver or photo is no status change, so no event announces it.
const DETAIL_POLL_INTERVAL_MS = 30_000;

export const ORDER_KEYS = {
  tab: 'orderTab',
  search: 'orderSearch',
  detail: 'orderDetail',
  summary: 'orderSummary',
  position: 'orderPosition',
};

queryClient.setQueryDefaults([ORDER_KEYS.position], SHORT_LIVED_QUERY);

function buildTabQuery(tab: OrderTab) {
  return infiniteQueryOptions({
    queryKey: [ORDER_KEYS.tab, tab],
    queryFn: ({ pageParam }) => listOrders({ tab, cursor: pageParam }),
    // It matches rows by index, so inserting one row would copy, and render, every row below.
    structuralSharing: false,
    ...CURSOR_PAGINATION,
  });
}

export function useTabOrders(tab: OrderTab): PagedQuery<OrderListItem> {
  return useInfiniteQuery(buildTabQuery(tab));
}

export function prefetchOrderTabs(): void {
  for (const tab of Object.values(OrderTab)) {
    void queryClient.prefetchInfiniteQuery({ ...buildTabQuery(tab), pages: 1 });
  }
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

/** The newer of the streamed position and the one that was loaded with the order. */
export function useCourierPosition(order: OrderDetail): PositionResponse | null {
  const queryKey = [ORDER_KEYS.position, order.id];
  const streamed = useQuery<PositionResponse>({ queryKey, queryFn: skipToken }).data;
  const loaded = order.courier_position;
  if (!isWithCourier(order.status)) return null;
  if (!streamed || !loaded) return streamed ?? loaded;
  return isAfter(streamed.at, loaded.at) ? streamed : loaded;
}

export function refreshOrderDetail(orderId: string): Promise<void> {
  return refreshQueries({ queryKey: [ORDER_KEYS.detail, orderId] });
}

export function useDailySummary(): UseQueryResult<DailyOrderSummary> {
  return useQuery({ queryKey: [ORDER_KEYS.summary], queryFn: summarizeOrders });
}
