import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { Page } from '@/api/queryClient';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { usePalette } from '@/theme/colors';
import { GUTTER } from '@/theme/metrics';
import { LinkButton } from './LinkButton';
import { QueryFallback } from './QueryFallback';

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

type Props<Item> = {
  query: PagedQuery<Item>;
  renderItem: (item: Item, neighbors: { previous?: Item; next?: Item }) => ReactElement;
  header?: ReactElement;
  emptyView: ReactElement;
  skeleton?: ReactNode;
};

/** A virtualized list with infinite scroll, pull-to-refresh and every state of its query. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  emptyView,
  skeleton,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const refreshControl = useRefreshControl();
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) =>
        renderItem(item, { previous: items[index - 1], next: items[index + 1] })
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.data ? emptyView : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={
        // Tall enough for the last row to scroll clear of a floating button.
        <View className="h-24 items-center pt-2">
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={palette['primary-text']} />
          )}
          {query.isFetchNextPageError && (
            <LinkButton label={t('common.tryAgain')} onPress={loadNextPage} />
          )}
        </View>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // By default a new first row would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER }}
    />
  );
}
