import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { revokeApiToken, type ApiTokenResponse } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { LinkButton } from '@/components/LinkButton';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { showSuccessToast } from '@/components/toasts';
import { useDestructiveAction } from '@/hooks/useDestructiveAction';
import { formatTimestamp } from '@/utils/kuwaitTime';
import { refreshIntegrations } from './integrationQueries';

export function ApiTokenRow({ token }: { token: ApiTokenResponse }): ReactNode {
  const { t } = useTranslation();
  const revocation = useDestructiveAction(
    {
      icon: 'key-outline',
      title: t('integrations.revokeTitle', { name: token.name }),
      message: t('integrations.revokeMessage'),
      confirmLabel: t('integrations.revokeToken'),
    },
    async () => {
      await revokeApiToken(token.id).finally(refreshIntegrations);
      showSuccessToast(t('integrations.tokenRevoked'));
    },
  );

  return (
    <ListRow
      icon="key-outline"
      tone={token.revoked_at ? 'neutral' : 'warning'}
      title={token.name}
      subtitle={`${token.prefix}…`}
      trailing={
        token.revoked_at ? (
          <Chip label={t('integrations.revoked')} icon="ban-outline" tone="neutral" />
        ) : (
          <LinkButton
            label={t('integrations.revoke')}
            tone="danger"
            onPress={revocation.requestAction}
          />
        )
      }
    >
      <Text variant="caption">
        {token.last_used_at
          ? t('integrations.lastUsed', { time: formatTimestamp(token.last_used_at) })
          : t('integrations.neverUsed')}
      </Text>
    </ListRow>
  );
}
