import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OrderDetail, PositionResponse } from '@/api/generated';
import { Text } from '@/components/Text';
import { OrderStatusChip } from '@/features/orders/OrderStatusChip';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/utils/kuwaitTime';
import { getStatusHeadline } from './statusText';

const CLOCK_INTERVAL_MS = 1_000;

/** The status under the map, with the age of the courier's position. */
export function LiveStatusHeader({
  order,
  position,
}: {
  order: OrderDetail;
  position: PositionResponse;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const secondCount = differenceInSeconds(now, position.at);
  const age =
    secondCount > 0 && secondCount < 60
      ? t('time.secondsAgo', { count: secondCount })
      : formatAge(position.at, now);
  return (
    <View className="px-1">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="heading" className="flex-1">
          {getStatusHeadline(order)}
        </Text>
        <OrderStatusChip status={order.status} />
      </View>
      <Text variant="caption">{t('map.positionAge', { age })}</Text>
    </View>
  );
}
