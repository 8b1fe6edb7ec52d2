import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sendWebhookTest, updateWebhook, type WebhookResponse } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { describeAttempt } from './DeliveryLogRow';
import { refreshIntegrations } from './integrationQueries';
import { WebhookRow } from './WebhookRow';

export function WebhookOverview({ webhook }: { webhook: WebhookResponse }): ReactNode {
  const { t } = useTranslation();
  const { id, ...fields } = webhook;
  const activation = useAction((active: boolean) =>
    updateWebhook(id, { ...fields, active }).finally(refreshIntegrations),
  );
  const test = useAction(() => sendWebhookTest(id).finally(refreshIntegrations));

  return (
    <View className="gap-3">
      <RowGroup>
        <WebhookRow webhook={webhook} />
        <SwitchRow
          icon="pulse"
          title={t('integrations.sendEvents')}
          subtitle={t('integrations.pauseHint')}
          value={activation.isPending ? activation.variables : webhook.active}
          onChange={activation.mutate}
        />
      </RowGroup>
      <Button
        label={t('integrations.sendTest')}
        icon="flask-outline"
        variant="tonal"
        isBusy={test.isPending}
        onPress={test.mutate}
      />
      {test.data && (
        <Banner
          tone={test.data.failure ? 'danger' : 'success'}
          icon={test.data.failure ? 'alert-circle-outline' : 'checkmark-circle-outline'}
          title={t('integrations.testEvent')}
          message={describeAttempt(test.data)}
        />
      )}
      <Text role="heading" variant="strong" className="px-1 pt-2">
        {t('integrations.log')}
      </Text>
    </View>
  );
}
