import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { TarishMark } from '@/components/illustrations/TarishMark';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { StackScreen } from '@/components/layout/StackScreen';
import { ListRow } from '@/components/ListRow';
import { MessageView } from '@/components/MessageView';
import { RowGroup } from '@/components/RowGroup';
import { showErrorToast } from '@/components/toasts';
import { AREA_LIST } from '@/features/addresses/kuwaitAreas';

export function AboutTarishScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.about')}>
      <ScreenBody>
        <MessageView
          illustration={<TarishMark size={88} />}
          title={t('common.appName')}
          message={t('common.tagline')}
        />
        <RowGroup>
          <ListRow
            icon="phone-portrait-outline"
            title={t('settings.version')}
            subtitle={Constants.expoConfig?.version}
          />
        </RowGroup>
        <RowGroup title={t('settings.credits')}>
          <ListRow
            icon="map-outline"
            tone="accent"
            title={t('settings.areaData')}
            subtitle={t('settings.areaDataCredit')}
            trailing={<Icon name="open-outline" size={18} color="foreground-muted" />}
            onPress={() => openURL(AREA_LIST.attribution.url).catch(showErrorToast)}
          />
          <ListRow
            icon="text-outline"
            tone="neutral"
            title={t('settings.typeface')}
            subtitle={t('settings.typefaceCredit')}
          />
        </RowGroup>
      </ScreenBody>
    </StackScreen>
  );
}
