import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { StackScreen } from '@/components/layout/StackScreen';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton, SkeletonBar } from '@/components/Skeleton';
import { OrderDetailView } from '@/features/orderDetail/OrderDetailView';
import { useOrderDetail } from '@/features/orders/orderQueries';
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
  if (query.data) return <OrderDetailView key={query.data.id} order={query.data} />;
  return (
    <StackScreen title={t('orderDetail.title')}>
      <ScreenBody>
        <QueryFallback query={query} skeleton={<OrderSkeleton />} />
      </ScreenBody>
    </StackScreen>
  );
}
