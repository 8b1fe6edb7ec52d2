import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { TabScreen } from '@/components/layout/TabScreen';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { AccountRow } from '@/features/account/AccountRow';
import { BusinessMenu } from '@/features/settings/BusinessMenu';
import { joinParts } from '@/i18n/i18n';
import { useDeviceSettings } from '@/store/deviceSettings';
import { useIsOwner } from '@/store/signInState';

export function MoreMenuScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { printer, labelWidthMm } = useDeviceSettings();
  return (
    <TabScreen title={t('settings.more')}>
      <ScreenBody>
        <RowGroup>
          <AccountRow onPress={() => navigation.navigate('Account')} />
        </RowGroup>
        {isOwner && <BusinessMenu />}
        <RowGroup title={t('settings.thisPhone')}>
          <ListRow
            icon="print-outline"
            tone="success"
            title={t('printing.title')}
            subtitle={
              printer
                ? joinParts([printer.name, t('printing.millimeters', { width: labelWidthMm })])
                : t('printing.problemTitles.not_paired')
            }
            onPress={() => navigation.navigate('Printer')}
          />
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
