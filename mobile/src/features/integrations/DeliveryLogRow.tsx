import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  OrderStatus,
  resendWebhookMessage,
  type AttemptResult,
  type WebhookDeliveryResponse,
} from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { ActionSheet } from '@/components/sheet/ActionSheet';
import { Text } from '@/components/Text';
import { showFailureToast, showSuccessToast } from '@/components/toasts';
import { formatOrderNumber } from '@/features/orders/orderStatus';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { i18n, joinParts } from '@/i18n/i18n';
import { formatClockTime } from '@/utils/kuwaitTime';
import { refreshIntegrations } from './integrationQueries';

const OUTCOME_APPEARANCES = {
  received: { icon: 'checkmark', tone: 'success' },
  retrying: { icon: 'time-outline', tone: 'warning' },
  failed: { icon: 'close', tone: 'danger' },
} as const;

export function describeAttempt({ failure, status_code }: AttemptResult): string {
  return i18n.t(`integrations.results.${failure ?? 'received'}`, { statusCode: status_code });
}

function describeMessage({ event, order_number }: WebhookDeliveryResponse): string {
  const status = Object.values(OrderStatus).find((item) => event === `order.${item}`);
  if (!status || order_number === null) return i18n.t('integrations.testEvent');
  return joinParts([
    i18n.t(`orders.statuses.${status}`),
    i18n.t('orders.numbered', { number: formatOrderNumber(order_number) }),
  ]);
}

function getOutcome(delivery: WebhookDeliveryResponse): keyof typeof OUTCOME_APPEARANCES {
  if (!delivery.failure) return 'received';
  return delivery.next_attempt_at ? 'retrying' : 'failed';
}

type Props = { webhookId: string; delivery: WebhookDeliveryResponse };

export function DeliveryLogRow({ webhookId, delivery }: Props): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const resending = useAction(async () => {
    const result = await resendWebhookMessage(webhookId, delivery.message_id).finally(
      refreshIntegrations,
    );
    const showToast = result.failure ? showFailureToast : showSuccessToast;
    showToast(describeAttempt(result));
  });

  const appearance = OUTCOME_APPEARANCES[getOutcome(delivery)];
  const nextRetry =
    delivery.next_attempt_at &&
    t('integrations.nextRetry', { time: formatClockTime(delivery.next_attempt_at) });
  const rowProps = {
    ...appearance,
    title: describeMessage(delivery),
    subtitle: joinParts([
      formatClockTime(delivery.at),
      t('integrations.attempt', { number: delivery.attempt }),
    ]),
    children: (
      <Text variant="caption" color={`${appearance.tone}-text`}>
        {resending.isPending
          ? t('common.sending')
          : joinParts([describeAttempt(delivery), nextRetry])}
      </Text>
    ),
  };
  return (
    <>
      <ListRow {...rowProps} onPress={sheet.open} />
      {sheet.isOpen && (
        <ActionSheet
          onClose={sheet.close}
          actions={[{ label: t('common.sendAgain'), icon: 'refresh', onPress: resending.mutate }]}
        >
          <ListRow {...rowProps} />
        </ActionSheet>
      )}
    </>
  );
}
