import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WebhookResponse } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { joinParts } from '@/i18n/i18n';

type Props = { webhook: WebhookResponse; onPress?: () => void };

export function WebhookRow({ webhook, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={webhook.active ? 'link' : 'pause'}
      tone={webhook.active ? 'accent' : 'neutral'}
      title={webhook.url}
      subtitle={joinParts([
        !webhook.active && t('integrations.paused'),
        t('integrations.eventCount', { count: webhook.events.length }),
      ])}
      onPress={onPress}
    />
  );
}
