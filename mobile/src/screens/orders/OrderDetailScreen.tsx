import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { dialPhoneNumber } from '@/components/CallButton';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { StackScreen } from '@/components/layout/StackScreen';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton, SkeletonBar } from '@/components/Skeleton';
import { CancelOrderButton } from '@/features/orderDetail/CancelOrderButton';
import { DriverCard } from '@/features/orderDetail/DriverCard';
import { OrderFacts } from '@/features/orderDetail/OrderFacts';
import { StatusHero } from '@/features/orderDetail/StatusHero';
import { StatusTimeline } from '@/features/orderDetail/StatusTimeline';
import { useOrderDetail } from '@/features/orders/orderQueries';
import { formatOrderNumber, isCancellableStatus } from '@/features/orders/orderStatus';
import type { ScreenProps } from '@/navigation/routes';

function OrderSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBar className="h-[136px] w-[136px] self-center" />
      <SkeletonBar className="my-3 h-5 w-3/5 self-center" />
      <SkeletonBar className="h-44 rounded-card" />
      <SkeletonBar className="h-32 rounded-card" />
    </Skeleton>
  );
}

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useOrderDetail(route.params.orderId);
  const order = query.data;

  if (!order) {
    return (
      <StackScreen title={t('orderDetail.title')}>
        <ScreenBody>
          <QueryFallback query={query} skeleton={<OrderSkeleton />} />
        </ScreenBody>
      </StackScreen>
    );
  }
  return (
    <StackScreen
      key={order.id}
      title={t('orders.numbered', { number: formatOrderNumber(order.number) })}
    >
      <ScreenBody isRefreshable>
        <StatusHero order={order} />
        <DriverCard order={order} />
        <StatusTimeline order={order} />
        <OrderFacts order={order} />
        {isCancellableStatus(order.status) && <CancelOrderButton order={order} />}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('orderDetail.callCustomer')}
          icon="call-outline"
          variant="tonal"
          onPress={() => dialPhoneNumber(order.customer_phone)}
        />
      </ScreenFooter>
    </StackScreen>
  );
}
