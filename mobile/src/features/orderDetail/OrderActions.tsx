import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connectivity';
import type { OrderDetail } from '@/api/generated';
import { Button } from '@/components/Button';
import { dialPhoneNumber } from '@/components/CallButton';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { isActiveStatus } from '@/features/orders/orderStatus';
import { PrintLabelButton } from '@/features/printing/PrintLabelButton';

export function OrderActions({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <ScreenFooter>
      <View className="flex-row gap-2">
        {isActiveStatus(order.status) ? (
          <PrintLabelButton order={order} className="flex-1 px-1" />
        ) : (
          <Button
            label={t('common.sendAgain')}
            icon="repeat"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('NewOrder', { repeatedOrder: order })}
            className="flex-1 px-1"
          />
        )}
        <Button
          label={t('orderDetail.callCustomer')}
          icon="call-outline"
          variant="tonal"
          onPress={() => dialPhoneNumber(order.customer_phone)}
          className="flex-1 px-1"
        />
      </View>
    </ScreenFooter>
  );
}
