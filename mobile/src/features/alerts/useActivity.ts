import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { subscribeToEvents } from '@/api/eventFeed';
import { listEvents, type OrderEvent } from '@/api/generated';
import { CURSOR_PAGINATION, refreshQueries, type Page } from '@/api/queryClient';
import type { PagedQuery } from '@/components/PagedList';
import { useSignInState } from '@/store/signInState';

const QUERY_KEY = ['activity'];
const PAGE_SIZE = 30;

type ActivityEntry = OrderEvent & { id: string };

/** Sequence numbers are consecutive, so a page is the range that ends at `lastSequence`. */
async function fetchActivityPage(lastSequence: number): Promise<Page<ActivityEntry>> {
  const afterSequence = Math.max(0, lastSequence - PAGE_SIZE);
  const { items } = await listEvents({ after_sequence: afterSequence });
  const events = items.filter((event) => event.sequence <= lastSequence).reverse();
  return {
    items: events.map((event) => ({ ...event, id: String(event.sequence) })),
    next_cursor: afterSequence > 0 ? String(afterSequence) : null,
  };
}

/** Lists status changes, newest first, and marks them read. They look unread until the next visit. */
export function useActivity(): { query: PagedQuery<ActivityEntry>; lastReadSequence: number } {
  const [lastReadSequence] = useState(useSignInState.getState().lastReadSequence);
  const query = useInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ pageParam }) =>
      fetchActivityPage(Number(pageParam ?? useSignInState.getState().eventCursor)),
    staleTime: 0,
    ...CURSOR_PAGINATION,
  });
  const newestSequence = query.data?.pages[0]?.items[0]?.sequence;

  useEffect(
    () =>
      subscribeToEvents(({ items }) => {
        if (items.length > 0) void refreshQueries({ queryKey: QUERY_KEY });
      }),
    [],
  );

  useEffect(() => {
    if (newestSequence) useSignInState.setState({ lastReadSequence: newestSequence });
  }, [newestSequence]);

  return { query, lastReadSequence };
}
