import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OrderDetail, OrderStatus } from '@/api/generated';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { DELIVERY_STEPS, isActiveStatus } from '@/features/orders/orderStatus';
import { formatTimestamp } from '@/utils/kuwaitTime';
import { mergeClasses } from '@/utils/mergeClasses';

const MARKER_CLASSES = {
  done: 'border-primary bg-primary',
  current: 'border-[5px] border-primary bg-on-primary',
  upcoming: 'border-border-strong bg-surface',
  aborted: 'border-danger-text bg-danger-text',
};

type Step = { status: OrderStatus; at?: string };

function getStepState(step: Step, orderStatus: OrderStatus): keyof typeof MARKER_CLASSES {
  if (!step.at) return 'upcoming';
  if (!DELIVERY_STEPS.includes(step.status)) return 'aborted';
  return step.status === orderStatus && isActiveStatus(orderStatus) ? 'current' : 'done';
}

function Connector({ to }: { to: Step | undefined }): ReactNode {
  const colorClass = to?.at ? 'bg-primary' : 'bg-border-strong';
  return <View className={mergeClasses('w-0.5 flex-1', to && colorClass)} />;
}

export function StatusTimeline({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const upcomingStatuses = isActiveStatus(order.status)
    ? DELIVERY_STEPS.slice(order.events.length)
    : [];
  const steps: Step[] = [...order.events, ...upcomingStatuses.map((status) => ({ status }))];

  return (
    <Card role="list" aria-label={t('orderDetail.timeline')} className="py-2">
      {steps.map((step, index) => {
        const state = getStepState(step, order.status);
        const isLatest = step.status === order.status;
        return (
          <View
            key={step.status}
            accessible
            role="listitem"
            className="min-h-8 flex-row items-center gap-3"
          >
            <View className="items-center self-stretch">
              <Connector to={index > 0 ? step : undefined} />
              <View
                className={mergeClasses(
                  'h-[18px] w-[18px] items-center justify-center rounded-full border-2',
                  MARKER_CLASSES[state],
                )}
              >
                {state === 'done' && <Icon name="checkmark" size={12} color="on-primary" />}
                {state === 'aborted' && <Icon name="close" size={12} color="surface" />}
              </View>
              <Connector to={steps[index + 1]} />
            </View>
            <Text
              variant={isLatest ? 'label' : 'secondary'}
              color={step.at ? 'foreground' : 'foreground-muted'}
              className="flex-1"
            >
              {t(`orders.statuses.${step.status}`)}
            </Text>
            {step.at !== undefined && (
              <Text variant={isLatest ? 'overline' : 'caption'} color="foreground-muted">
                {formatTimestamp(step.at)}
              </Text>
            )}
          </View>
        );
      })}
    </Card>
  );
}
