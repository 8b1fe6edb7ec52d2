import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelOrder, type OrderDetail } from '@/api/generated';
import { Button } from '@/components/Button';
import { showSuccessToast } from '@/components/toasts';
import { refreshOrderDetail } from '@/features/orders/orderQueries';
import { formatOrderNumber } from '@/features/orders/orderStatus';
import { useDestructiveAction } from '@/hooks/useDestructiveAction';

export function CancelOrderButton({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();

  const cancellation = useDestructiveAction(
    {
      icon: 'close-circle-outline',
      title: t('orderDetail.cancelTitle', { number: formatOrderNumber(order.number) }),
      message: t('orderDetail.cancelMessage', {
        customer: order.customer_name,
        amount: order.fee_kwd,
      }),
      confirmLabel: t('orderDetail.confirmCancel'),
      cancelLabel: t('orderDetail.keep'),
    },
    async () => {
      // A refusal means that the status on screen is out of date, so it refreshes too.
      await cancelOrder(order.id).finally(() => refreshOrderDetail(order.id));
      showSuccessToast(t('orderDetail.holdReleased', { amount: order.fee_kwd }));
    },
  );

  return (
    <Button
      label={t('orderDetail.cancel')}
      variant="danger"
      isBusy={cancellation.isPending}
      onPress={cancellation.requestAction}
    />
  );
}
