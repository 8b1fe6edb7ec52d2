import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHORT_LIVED_QUERY } from '@/api/queryClient';
import { Banner } from '@/components/Banner';
import { LinkButton } from '@/components/LinkButton';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/services/services';
import { useDeviceSettings } from '@/store/deviceSettings';

export function AlertSettings(): ReactNode {
  const { t } = useTranslation();
  const { push, alertSound } = useServices();
  const isSoundOn = useDeviceSettings((settings) => settings.isSoundOn);
  // Read again whenever the user returns from the system settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.getPermission(),
    staleTime: 0,
    networkMode: 'always',
    ...SHORT_LIVED_QUERY,
  });
  const permissionRequest = useAction(() => push.requestPermission().then(() => refetch()));
  const systemSettings = useAction(openSettings);

  function toggleSound(isOn: boolean): void {
    useDeviceSettings.setState({ isSoundOn: isOn });
    if (isOn) void alertSound.playSound();
  }

  return (
    <>
      <RowGroup title={t('alerts.title')}>
        <SwitchRow
          icon="volume-high-outline"
          title={t('alerts.sound')}
          subtitle={t('alerts.soundHint')}
          value={isSoundOn}
          onChange={toggleSound}
        />
        <ListRow
          icon="notifications-outline"
          tone={permission === 'granted' ? 'success' : 'warning'}
          title={t('alerts.notifications')}
          subtitle={
            permission && (permission === 'granted' ? t('alerts.allowed') : t('alerts.notAllowed'))
          }
          trailing={
            permission === 'undetermined' && (
              <LinkButton label={t('alerts.allow')} onPress={permissionRequest.mutate} />
            )
          }
        />
      </RowGroup>
      {permission && permission !== 'granted' && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          message={t('alerts.deniedMessage')}
          action={{ label: t('common.openSettings'), onPress: systemSettings.mutate }}
        />
      )}
    </>
  );
}
