import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { OrderListItem } from '@/api/generated';
import { Amount } from '@/components/Amount';
import { CARD_CLASSES } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatAddress } from '@/features/addresses/formatAddress';
import { useNow } from '@/hooks/useNow';
import { i18n, joinParts } from '@/i18n/i18n';
import { formatAge, formatTimestamp } from '@/utils/kuwaitTime';
import { mergeClasses } from '@/utils/mergeClasses';
import { DeliveryProgress } from './DeliveryProgress';
import { formatOrderNumber, isActiveStatus, VEHICLE_ICONS } from './orderStatus';
import { OrderStatusChip } from './OrderStatusChip';

const CLOCK_INTERVAL_MS = 15_000;

function describeTiming(
  { status, status_changed_at, expires_at }: OrderListItem,
  now: number,
): string {
  switch (status) {
    case 'broadcast': {
      // `now` can be up to CLOCK_INTERVAL_MS older than a new order.
      const from = Math.max(now, Date.parse(status_changed_at));
      const minuteCount = differenceInMinutes(expires_at, from, { roundingMethod: 'ceil' });
      return minuteCount > 0
        ? i18n.t('orders.expiresIn', { count: minuteCount })
        : i18n.t('orders.expiring');
    }
    case 'accepted':
    case 'picked_up':
    case 'in_transit':
      return i18n.t(`orders.since.${status}`, { age: formatAge(status_changed_at, now) });
    default:
      return formatTimestamp(status_changed_at);
  }
}

function OrderTiming({ order }: { order: OrderListItem }): ReactNode {
  const now = useNow(CLOCK_INTERVAL_MS);
  return (
    <Text variant="caption" className="flex-1">
      {joinParts([i18n.t(`orders.vehicles.${order.vehicle}`), describeTiming(order, now)])}
    </Text>
  );
}

export const OrderCard = memo(function OrderCard({ order }: { order: OrderListItem }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      className={mergeClasses(CARD_CLASSES, 'mb-3 gap-2 py-3.5')}
    >
      <View>
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {order.customer_name}
          </Text>
          <OrderStatusChip status={order.status} />
        </View>
        <Text variant="caption">
          {joinParts([formatOrderNumber(order.number), formatAddress(order, ['block'])])}
        </Text>
      </View>
      {isActiveStatus(order.status) && <DeliveryProgress key={order.id} status={order.status} />}
      <View className="flex-row items-center gap-1.5">
        <Icon name={VEHICLE_ICONS[order.vehicle]} size={17} color="foreground-muted" />
        <OrderTiming order={order} />
        <Amount kwd={order.fee_kwd} variant="label" />
      </View>
    </Touchable>
  );
});
