import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OrderDetail } from '@/api/generated';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { StackHeader } from '@/components/layout/StackScreen';
import { OfflineBanner } from '@/components/OfflineBanner';
import { CourierMap } from '@/features/map/CourierMap';
import { useCourierPosition } from '@/features/orders/orderQueries';
import {
  formatOrderNumber,
  isActiveStatus,
  isCancellableStatus,
} from '@/features/orders/orderStatus';
import { OrderPhotos } from '@/features/photos/OrderPhotos';
import { PrintLabelButton } from '@/features/printing/PrintLabelButton';
import { mergeClasses } from '@/utils/mergeClasses';
import { CancelOrderButton } from './CancelOrderButton';
import { DriverCard } from './DriverCard';
import { LiveStatusHeader } from './LiveStatusHeader';
import { OrderActions } from './OrderActions';
import { OrderFacts } from './OrderFacts';
import { ShareTrackingButton } from './ShareTrackingButton';
import { StatusHero } from './StatusHero';
import { StatusTimeline } from './StatusTimeline';

export function OrderDetailView({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const position = useCourierPosition(order);
  return (
    <View className="flex-1 bg-background">
      <StackHeader
        title={t('orders.numbered', { number: formatOrderNumber(order.number) })}
        isFloating={position !== null}
        headerAction={<ShareTrackingButton order={order} />}
      />
      {position && <CourierMap order={order} position={position} />}
      <View className={mergeClasses('flex-1 bg-background', position && 'rounded-t-3xl pt-4')}>
        <OfflineBanner />
        <ScreenBody isRefreshable>
          {position ? (
            <LiveStatusHeader order={order} position={position} />
          ) : (
            <StatusHero order={order} />
          )}
          <DriverCard order={order} />
          <StatusTimeline order={order} />
          <OrderFacts order={order} />
          <OrderPhotos order={order} />
          {isCancellableStatus(order.status) && <CancelOrderButton order={order} />}
          {!isActiveStatus(order.status) && <PrintLabelButton order={order} />}
        </ScreenBody>
      </View>
      <OrderActions order={order} />
    </View>
  );
}
