import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { OrderListItem } from '@/api/generated';
import { Card } from '@/components/Card';
import { PagedList, type PagedQuery } from '@/components/PagedList';
import { Skeleton, SkeletonBar } from '@/components/Skeleton';
import { OrderCard } from './OrderCard';

const SKELETON_CARD_COUNT = 4;

function OrderListSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} className="gap-3.5">
          <View className="flex-row items-center justify-between">
            <SkeletonBar className="h-4 w-2/5" />
            <SkeletonBar className="h-6 w-1/4" />
          </View>
          <SkeletonBar className="w-1/2" />
          <SkeletonBar className="h-1" />
          <SkeletonBar className="w-3/5" />
        </Card>
      ))}
    </Skeleton>
  );
}

type Props = { query: PagedQuery<OrderListItem>; header?: ReactElement; emptyView: ReactElement };

export function OrderList(props: Props): ReactNode {
  return (
    <PagedList
      {...props}
      renderItem={(order) => <OrderCard order={order} />}
      skeleton={<OrderListSkeleton />}
    />
  );
}
