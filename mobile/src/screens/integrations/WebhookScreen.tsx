import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayGroupedRow } from '@/components/DayGroupedRow';
import { EmptyView } from '@/components/EmptyView';
import { StackScreen } from '@/components/layout/StackScreen';
import { PagedList } from '@/components/PagedList';
import { DeliveryLogRow } from '@/features/integrations/DeliveryLogRow';
import { useDeliveryLog, useWebhooks } from '@/features/integrations/integrationQueries';
import { WebhookMenu } from '@/features/integrations/WebhookMenu';
import { WebhookOverview } from '@/features/integrations/WebhookOverview';
import type { ScreenProps } from '@/navigation/routes';

export function WebhookScreen({ route }: ScreenProps<'Webhook'>): ReactNode {
  const { t } = useTranslation();
  const webhook =
    useWebhooks().data?.find(({ id }) => id === route.params.webhook.id) ?? route.params.webhook;
  const deliveries = useDeliveryLog(webhook.id);
  return (
    <StackScreen title={t('integrations.webhook')} headerAction={<WebhookMenu webhook={webhook} />}>
      <PagedList
        query={deliveries}
        header={<WebhookOverview webhook={webhook} />}
        emptyView={
          <EmptyView
            icon="pulse"
            title={t('integrations.emptyLogTitle')}
            message={t('integrations.emptyLogMessage')}
          />
        }
        renderItem={(delivery, neighbors) => (
          <DayGroupedRow at={delivery.at} {...neighbors}>
            <DeliveryLogRow key={delivery.id} webhookId={webhook.id} delivery={delivery} />
          </DayGroupedRow>
        )}
      />
    </StackScreen>
  );
}
