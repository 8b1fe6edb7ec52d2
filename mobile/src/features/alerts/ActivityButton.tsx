import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { useSignInState } from '@/store/signInState';

export function ActivityButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnread = useSignInState((state) => state.eventCursor > state.lastReadSequence);
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={hasUnread ? t('alerts.unreadActivity') : t('alerts.activity')}
        onPress={() => navigation.navigate('Activity')}
      />
      {hasUnread && (
        <View className="pointer-events-none absolute end-0 top-0 h-3.5 w-3.5 rounded-full border-2 border-background bg-danger-text" />
      )}
    </View>
  );
}
