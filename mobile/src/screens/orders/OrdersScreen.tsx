import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connectivity';
import { OrderTab } from '@/api/generated';
import { EmptyView } from '@/components/EmptyView';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { TabScreen } from '@/components/layout/TabScreen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ActivityButton } from '@/features/alerts/ActivityButton';
import { FirstOrderGuide } from '@/features/orders/FirstOrderGuide';
import { OrderList } from '@/features/orders/OrderList';
import { useDailySummary, useTabOrders } from '@/features/orders/orderQueries';
import { TodayCard } from '@/features/orders/TodayCard';
import { LowBalanceBanner } from '@/features/wallet/TopUpBanner';
import { formatTimestamp } from '@/utils/kuwaitTime';

const EMPTY_TAB_ICONS: Record<OrderTab, IconName> = {
  active: 'cube',
  delivered: 'checkmark-done',
  cancelled: 'archive',
};

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [tab, setTab] = useState<OrderTab>('active');
  const orders = useTabOrders(tab);
  const summary = useDailySummary().data;
  const isFirstUse = summary?.total_count === 0;

  const tabOptions = Object.values(OrderTab).map((value) => {
    const count = value === 'active' && summary?.active_count;
    const name = t(`orders.tabs.${value}`);
    return { value, label: count ? `${name} ${count}` : name };
  });

  return (
    <TabScreen
      title={t('orders.title')}
      headerActions={
        <>
          {!isFirstUse && (
            <IconButton
              icon="search-outline"
              label={t('orders.search')}
              onPress={() => navigation.navigate('OrderSearch')}
            />
          )}
          <ActivityButton />
        </>
      }
      offlineMessage={
        orders.data && t('orders.offlineSince', { time: formatTimestamp(orders.dataUpdatedAt) })
      }
      floatingAction={
        isFirstUse
          ? undefined
          : {
              label: t('newOrder.title'),
              icon: 'add',
              isDisabled: !isOnline,
              onPress: () => navigation.navigate('NewOrder'),
            }
      }
    >
      <OrderList
        query={orders}
        header={
          <View className="gap-3 pb-3">
            {isOnline && !isFirstUse && (
              <>
                <TodayCard />
                <LowBalanceBanner />
              </>
            )}
            <SegmentedControl
              role="tab"
              label={t('orders.title')}
              options={tabOptions}
              value={tab}
              onChange={setTab}
            />
          </View>
        }
        emptyView={
          isFirstUse ? (
            <FirstOrderGuide />
          ) : (
            <EmptyView
              icon={EMPTY_TAB_ICONS[tab]}
              title={t(`orders.emptyTitles.${tab}`)}
              message={t(`orders.emptyMessages.${tab}`)}
            />
          )
        }
      />
    </TabScreen>
  );
}
