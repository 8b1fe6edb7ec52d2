import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '@/api/queryClient';
import { translateError } from '@/i18n/errorMessages';
import { EmptyView } from './EmptyView';
import { RowsSkeleton } from './Skeleton';

type Props = {
  query: Pick<UseQueryResult, 'error' | 'isPaused'>;
  skeleton?: ReactNode;
};

/** One cause usually fails several of a screen's queries, so one tap retries them all. */
function refetchFailedQueries(): void {
  void queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => query.state.status === 'error',
  });
}

/** What a query shows while it has no data: offline, failed or loading. */
export function QueryFallback({ query, skeleton = <RowsSkeleton /> }: Props): ReactNode {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyView
        icon="cloud-offline"
        tone="warning"
        title={t('common.notCached')}
        message={t('common.notCachedMessage')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyView
        icon="alert-circle"
        tone="danger"
        title={t('common.loadFailed')}
        message={translateError(query.error)}
        action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: refetchFailedQueries }}
      />
    );
  }
  return skeleton;
}
