import { onlineManager } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { queryClient } from '@/api/queryClient';
import { showErrorToast } from '@/components/toasts';
import { usePalette } from '@/theme/colors';

/** Pull-to-refresh for every query in use. Background refetches show no spinner. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchActiveQueries(): Promise<void> {
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    await queryClient
      .refetchQueries({ type: 'active' }, { throwOnError: true })
      .catch(showErrorToast);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refetchActiveQueries}
      tintColor={palette['primary-text']}
      colors={[palette['primary-text']]}
      progressBackgroundColor={palette['surface-elevated']}
    />
  );
}
