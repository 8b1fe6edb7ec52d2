import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { TabScreen } from '@/components/layout/TabScreen';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { PickupsMenuRow } from '@/features/pickups/PickupsMenuRow';
import { joinParts } from '@/i18n/i18n';
import { useSignInState } from '@/store/signInState';

export function MoreMenuScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useSignInState((state) => state.account);
  if (!account?.membership) return null;
  const { business, role } = account.membership;

  return (
    <TabScreen title={t('settings.more')}>
      <ScreenBody>
        <RowGroup>
          <ListRow
            leading={<Avatar isLarge name={business.name} />}
            title={business.name}
            subtitle={joinParts([t(`business.roles.${role}`), account.email])}
          />
        </RowGroup>
        {role === 'owner' && (
          <RowGroup title={t('business.title')}>
            <PickupsMenuRow />
          </RowGroup>
        )}
        <RowGroup title={t('settings.thisPhone')}>
          <ListRow
            icon="settings-outline"
            tone="neutral"
            title={t('settings.title')}
            subtitle={t('settings.summary')}
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
      </ScreenBody>
    </TabScreen>
  );
}
