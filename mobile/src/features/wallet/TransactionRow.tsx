import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransactionResponse, TransactionType } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatOrderNumber } from '@/features/orders/orderStatus';
import { isolateText, joinParts } from '@/i18n/i18n';
import type { ColorName, Tone } from '@/theme/colors';
import { formatClockTime } from '@/utils/kuwaitTime';
import { convertToFils, formatKwd } from '@/utils/money';

type Appearance = { icon: IconName; tone: Tone; amountColor: ColorName };

const TYPE_APPEARANCES: Record<TransactionType, Appearance> = {
  topup: { icon: 'card-outline', tone: 'success', amountColor: 'success-text' },
  hold: { icon: 'time-outline', tone: 'warning', amountColor: 'foreground-muted' },
  charge: { icon: 'cube-outline', tone: 'primary', amountColor: 'foreground' },
  release: { icon: 'arrow-undo-outline', tone: 'neutral', amountColor: 'foreground-muted' },
  refund: { icon: 'arrow-undo-outline', tone: 'success', amountColor: 'success-text' },
};
const UNPAID_APPEARANCES: Record<'pending' | 'failed', Appearance> = {
  pending: { icon: 'card-outline', tone: 'warning', amountColor: 'foreground-muted' },
  failed: { icon: 'card-outline', tone: 'danger', amountColor: 'foreground-muted' },
};

export function TransactionRow({ transaction }: { transaction: TransactionResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, state, amount_kwd, order_id, order_number, order_status, at } = transaction;
  const isUnpaidTopUp = type === 'topup' && state !== 'done';
  const { icon, tone, amountColor } = isUnpaidTopUp
    ? UNPAID_APPEARANCES[state]
    : TYPE_APPEARANCES[type];
  const sign = convertToFils(amount_kwd) > 0 ? '+' : '';

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={joinParts([
        t(`wallet.types.${type}`),
        order_number !== null && t('orders.numbered', { number: formatOrderNumber(order_number) }),
      ])}
      subtitle={joinParts([
        formatClockTime(at),
        isUnpaidTopUp && t(`wallet.unpaidStates.${state}`),
        type === 'release' && order_status && t(`orders.statuses.${order_status}`),
      ])}
      trailing={
        <Text
          variant="label"
          color={amountColor}
          className={state === 'failed' ? 'line-through' : undefined}
        >
          {isolateText(sign + formatKwd(amount_kwd))}
        </Text>
      }
      onPress={
        order_id ? () => navigation.navigate('OrderDetail', { orderId: order_id }) : undefined
      }
    />
  );
}
