import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useApiTokens, useWebhooks } from '@/features/integrations/integrationQueries';
import { usePickupLocations } from '@/features/pickups/pickupQueries';
import { useMembers } from '@/features/team/teamQueries';
import { i18n, joinParts } from '@/i18n/i18n';

type CountKey =
  | 'pickups.savedCount'
  | 'team.memberCount'
  | 'team.invitedCount'
  | 'integrations.tokenCount'
  | 'integrations.webhookCount';

/** Formats the lists that have items, such as "3 members, 1 invited". */
function formatCounts(...lists: [CountKey, unknown[] | undefined][]): string | undefined {
  const parts = lists.flatMap(([key, items]) =>
    items?.length ? i18n.t(key, { count: items.length }) : [],
  );
  return parts.length > 0 ? joinParts(parts, i18n.t('common.comma')) : undefined;
}

/** The owner's rows of the More tab. */
export function BusinessMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = useMembers().data;

  const pickupSummary = formatCounts(['pickups.savedCount', usePickupLocations().data]);
  const teamSummary = formatCounts(
    ['team.memberCount', members?.filter(({ status }) => status === 'active')],
    ['team.invitedCount', members?.filter(({ status }) => status === 'invited')],
  );
  const integrationSummary = formatCounts(
    ['integrations.tokenCount', useApiTokens().data?.filter((token) => !token.revoked_at)],
    ['integrations.webhookCount', useWebhooks().data],
  );

  return (
    <RowGroup title={t('business.title')}>
      <ListRow
        icon="storefront-outline"
        title={t('pickups.title')}
        subtitle={pickupSummary ?? t('pickups.purpose')}
        onPress={() => navigation.navigate('PickupLocations')}
      />
      <ListRow
        icon="people-outline"
        tone="info"
        title={t('team.title')}
        subtitle={teamSummary}
        onPress={() => navigation.navigate('Team')}
      />
      <ListRow
        icon="code-slash"
        tone="accent"
        title={t('integrations.title')}
        subtitle={integrationSummary ?? t('integrations.purpose')}
        onPress={() => navigation.navigate('Integrations')}
      />
    </RowGroup>
  );
}
