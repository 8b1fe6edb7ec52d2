import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connectivity';
import { Banner } from './Banner';

export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View className="px-4 pb-3">
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t('common.offline')}
        message={message ?? t('common.offlineReadOnly')}
      />
    </View>
  );
}
