/** Applies changes of orders to the query cache, without refetching a list. */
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

function patchTab(tab: OrderTab, patchData: (data: OrderPages) => OrderPages): void {
  const queryKey = [ORDER_KEYS.tab, tab];
  const state = queryClient.getQueryState(queryKey);
  queryClient.setQueryData<OrderPages>(queryKey, (data) => data && patchData(data));
  // A response in flight may predate the patch, and setQueryData clears an invalidation.
  if (state?.fetchStatus === 'fetching' || state?.isInvalidated) void refreshQueries({ queryKey });
}

function moveOrderToTab(order: OrderListItem): void {
  for (const tab of Object.values(OrderTab)) {
    patchTab(tab, (data) =>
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
    queryClient.setQueryData([ORDER_KEYS.position, position.order_id], position);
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
