/** Immutable edits of a loaded order list. Rows that do not change keep their identity. */
import type { InfiniteData } from '@tanstack/react-query';
import type { OrderListItem, PageOrderListItem } from '@/api/generated';

export type OrderPages = InfiniteData<PageOrderListItem>;

export function removeOrder(data: OrderPages, orderId: string): OrderPages {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.filter((item) => item.id !== orderId),
  }));
  return { ...data, pages };
}

/** Inserts or replaces `order`, unless it belongs on a page that is not loaded yet. */
export function upsertOrder(data: OrderPages, order: OrderListItem): OrderPages {
  const targetPage = data.pages.find(
    (page) => page.next_cursor === null || page.items.some((item) => item.number <= order.number),
  );
  if (!targetPage) return data;
  const items = [order, ...targetPage.items.filter((item) => item.id !== order.id)];
  items.sort((first, second) => second.number - first.number);
  return {
    ...data,
    pages: data.pages.map((page) => (page === targetPage ? { ...page, items } : page)),
  };
}
