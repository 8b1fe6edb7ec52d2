import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayGroupedRow } from '@/components/DayGroupedRow';
import { EmptyView } from '@/components/EmptyView';
import { StackScreen } from '@/components/layout/StackScreen';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Text } from '@/components/Text';
import { describeEvent } from '@/features/alerts/orderAlerts';
import { useActivity } from '@/features/alerts/useActivity';
import { STATUS_TRAITS } from '@/features/orders/orderStatus';
import type { ScreenProps } from '@/navigation/routes';
import { formatClockTime } from '@/utils/kuwaitTime';

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>): ReactNode {
  const { t } = useTranslation();
  const { query, lastReadSequence } = useActivity();
  return (
    <StackScreen title={t('alerts.activity')}>
      <PagedList
        query={query}
        emptyView={
          <EmptyView
            icon="notifications"
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
          />
        }
        renderItem={(event, neighbors) => {
          const { title, body } = describeEvent(event);
          const { icon, tone } = STATUS_TRAITS[event.status];
          return (
            <DayGroupedRow at={event.at} {...neighbors}>
              <ListRow
                icon={icon}
                tone={tone}
                title={title}
                subtitle={body}
                onPress={() => navigation.navigate('OrderDetail', { orderId: event.order.id })}
                trailing={
                  <View className="items-end gap-1">
                    <Text variant="caption">{formatClockTime(event.at)}</Text>
                    {event.sequence > lastReadSequence && (
                      <View
                        role="img"
                        aria-label={t('alerts.unread')}
                        className="h-2.5 w-2.5 rounded-full bg-primary"
                      />
                    )}
                  </View>
                }
              />
            </DayGroupedRow>
          );
        }}
      />
    </StackScreen>
  );
}
