/** Applies changes of orders to the query cache, without refetching a list. */
import type { QueryKey } from '@tanstack/react-query';
import {
  OrderTab,
  type EventBatch,
  type OrderDetail,
  type OrderEvent,
  type OrderListItem,
} from '@/api/generated';
import { queryClient, refreshQueries } from '@/api/queryClient';
import { isCachedBalanceStale, refreshWallet } from '@/features/wallet/walletQueries';
import { removeOrder, upsertOrder, type OrderPages } from './orderPages';
import { ORDER_KEYS } from './orderQueries';
import { STATUS_TRAITS } from './orderStatus';

function patchQuery<Data>(queryKey: QueryKey, patchData: (data: Data) => Data): void {
  const state = queryClient.getQueryState(queryKey);
  queryClient.setQueryData<Data>(queryKey, (data) => data && patchData(data));
  // A response in flight may predate the patch, and setQueryData clears an invalidation.
  if (state?.fetchStatus === 'fetching' || state?.isInvalidated) void refreshQueries({ queryKey });
}

function moveOrderToTab(order: OrderListItem): void {
  for (const tab of Object.values(OrderTab)) {
    patchQuery<OrderPages>([ORDER_KEYS.tab, tab], (data) =>
      tab === STATUS_TRAITS[order.status].tab
        ? upsertOrder(data, order)
        : removeOrder(data, order.id),
    );
  }
}

function applyStatusEvent({ order, ...entry }: OrderEvent): void {
  moveOrderToTab(order);
  const queryKey = [ORDER_KEYS.detail, order.id];
  queryClient.setQueryData<OrderDetail>(queryKey, (detail) => {
    if (!detail || detail.events.some((event) => event.sequence >= entry.sequence)) return detail;
    return { ...detail, ...order, events: [...detail.events, entry] };
  });
  // The event has no driver or company details.
  void refreshQueries({ queryKey });
}

export function applyEventBatch({ items, positions, balance_kwd }: EventBatch): void {
  for (const position of positions) {
    patchQuery<OrderDetail>([ORDER_KEYS.detail, position.order_id], (detail) => ({
      ...detail,
      courier_position: position,
    }));
  }
  if (items.length > 0 || isCachedBalanceStale(balance_kwd)) void refreshWallet();
  if (items.length === 0) return;
  items.forEach(applyStatusEvent);
  void refreshQueries({ queryKey: [ORDER_KEYS.summary] });
  void refreshQueries({ queryKey: [ORDER_KEYS.search] });
}

/** Shows the response to this phone's own write. Lists follow when its event arrives. */
export function storeOrderDetail(order: OrderDetail): void {
  const queryKey = [ORDER_KEYS.detail, order.id];
  queryClient.setQueryData(queryKey, order);
  // On a slow connection, a later event can arrive before this response.
  void refreshQueries({ queryKey });
}
