import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Language } from '@/api/generated';
import { Button } from '@/components/Button';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { StackScreen } from '@/components/layout/StackScreen';
import { ListRow } from '@/components/ListRow';
import { OptionTiles } from '@/components/OptionTiles';
import { RowGroup } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { AlertSettings } from '@/features/alerts/AlertSettings';
import { useSignOut } from '@/features/auth/useSignOut';
import { useLanguageSwitch } from '@/features/settings/useLanguageSwitch';
import { getLanguage } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useDeviceSettings } from '@/store/deviceSettings';

const THEME_CHOICES = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function DeviceSettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const theme = useDeviceSettings((settings) => settings.theme);
  const confirmLanguage = useLanguageSwitch();
  const { confirmSignOut, isSigningOut } = useSignOut();
  return (
    <StackScreen title={t('settings.title')}>
      <ScreenBody>
        <SectionTitle title={t('settings.language')} />
        <SegmentedControl
          label={t('settings.language')}
          options={Object.values(Language).map((value) => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          value={getLanguage()}
          onChange={confirmLanguage}
        />
        <SectionTitle title={t('settings.theme')} />
        <OptionTiles
          label={t('settings.theme')}
          options={THEME_CHOICES.map((choice) => ({
            ...choice,
            label: t(`settings.themes.${choice.value}`),
          }))}
          value={theme}
          onChange={(value) => useDeviceSettings.setState({ theme: value })}
        />
        <AlertSettings />
        <RowGroup title={t('common.appName')}>
          <ListRow
            icon="information-circle-outline"
            tone="info"
            title={t('settings.about')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
        <Button
          label={t('auth.signOut')}
          icon="log-out-outline"
          variant="danger"
          isBusy={isSigningOut}
          onPress={confirmSignOut}
        />
      </ScreenBody>
    </StackScreen>
  );
}
