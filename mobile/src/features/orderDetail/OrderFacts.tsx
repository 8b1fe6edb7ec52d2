import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderDetail } from '@/api/generated';
import { Amount } from '@/components/Amount';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { formatAddress } from '@/features/addresses/formatAddress';
import { STATUS_TRAITS } from '@/features/orders/orderStatus';
import { joinParts } from '@/i18n/i18n';
import { convertToFils } from '@/utils/money';
import { formatPhoneNumber } from '@/utils/phoneNumbers';

/** An order's addresses, amounts, package and origin. */
export function OrderFacts({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const hasCod = convertToFils(order.cod_kwd) > 0;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="storefront-outline"
          tone="neutral"
          title={order.pickup.label}
          subtitle={formatAddress(order.pickup)}
        />
        <ListRow
          icon="location-outline"
          title={joinParts([order.customer_name, formatPhoneNumber(order.customer_phone)])}
          subtitle={formatAddress(order)}
        >
          {order.notes !== null && (
            <Text variant="caption" color="foreground">
              {order.notes}
            </Text>
          )}
        </ListRow>
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="cash-outline"
          tone="success"
          title={t('orderDetail.cod')}
          subtitle={hasCod ? undefined : t('orderDetail.noCod')}
          trailing={hasCod && <Amount kwd={order.cod_kwd} />}
        />
        <ListRow
          icon="wallet-outline"
          title={t('orders.fee')}
          subtitle={t(`orderDetail.feeStates.${STATUS_TRAITS[order.status].tab}`)}
          trailing={<Amount kwd={order.fee_kwd} />}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="cube-outline"
          tone="accent"
          title={order.package_desc ?? t('newOrder.package')}
          subtitle={joinParts([
            t(`orders.sizes.${order.size}`),
            t(`orders.vehicles.${order.vehicle}`),
          ])}
        />
        <ListRow
          icon={order.source === 'api' ? 'code-slash' : 'person-outline'}
          tone="neutral"
          title={t(`orderDetail.createdBy.${order.source}`)}
          subtitle={joinParts([
            order.created_by_name ?? t('orderDetail.formerMember'),
            order.external_reference,
          ])}
        />
      </RowGroup>
    </>
  );
}
