import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/EmptyView';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { StackScreen } from '@/components/layout/StackScreen';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryFallback';
import { RowGroup } from '@/components/RowGroup';
import { ApiTokenRow } from '@/features/integrations/ApiTokenRow';
import { useApiTokens, useWebhooks } from '@/features/integrations/integrationQueries';
import { WebhookRow } from '@/features/integrations/WebhookRow';
import type { ScreenProps } from '@/navigation/routes';

export function IntegrationsScreen({ navigation }: ScreenProps<'Integrations'>): ReactNode {
  const { t } = useTranslation();
  const tokens = useApiTokens();
  const webhooks = useWebhooks();
  const isEmpty = tokens.data?.length === 0 && webhooks.data?.length === 0;
  return (
    <StackScreen title={t('integrations.title')}>
      <ScreenBody isRefreshable>
        {isEmpty && (
          <EmptyView
            icon="code-slash"
            title={t('integrations.purpose')}
            message={t('integrations.emptyMessage')}
          />
        )}
        {tokens.data && webhooks.data ? (
          <>
            <RowGroup title={t('integrations.tokens')}>
              {tokens.data.map((token) => (
                <ApiTokenRow key={token.id} token={token} />
              ))}
              <ListRow
                icon="add"
                title={t('integrations.newToken')}
                subtitle={t('integrations.tokenPurpose')}
                onPress={() => navigation.navigate('NewApiToken')}
              />
            </RowGroup>
            <RowGroup title={t('integrations.webhooks')}>
              {webhooks.data.map((webhook) => (
                <WebhookRow
                  key={webhook.id}
                  webhook={webhook}
                  onPress={() => navigation.navigate('Webhook', { webhook })}
                />
              ))}
              <ListRow
                icon="add"
                title={t('integrations.newWebhook')}
                subtitle={t('integrations.webhookPurpose')}
                onPress={() => navigation.navigate('WebhookForm')}
              />
            </RowGroup>
          </>
        ) : (
          <QueryFallback query={tokens.data ? webhooks : tokens} />
        )}
      </ScreenBody>
    </StackScreen>
  );
}
