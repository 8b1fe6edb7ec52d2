import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { SHORT_LIVED_QUERY } from '@/api/queryClient';
import type { PushService } from '@/services/push/pushService';
import { useServices } from '@/services/services';
import { useDeviceSettings } from '@/store/deviceSettings';

/** Asks for the permission only on the first sign-in of an installation. */
async function registerInstallation(push: PushService): Promise<string> {
  let { installationToken } = useDeviceSettings.getState();
  if (!installationToken) {
    installationToken = randomUUID();
    useDeviceSettings.setState({ installationToken });
    await push.requestPermission();
  }
  await push.register(installationToken);
  return installationToken;
}

/** Registers this phone for the signed-in member, and opens what a tapped notification names. */
export function usePushSetup(): void {
  const { push } = useServices();
  const navigation = useNavigation();

  // As a query, a failed registration runs again when the connection or the app returns.
  useQuery({
    queryKey: ['pushRegistration'],
    queryFn: () => registerInstallation(push),
    staleTime: 'static',
    ...SHORT_LIVED_QUERY,
  });

  useEffect(
    () =>
      push.onNotificationTap((orderId) => {
        if (orderId) navigation.navigate('OrderDetail', { orderId });
        else navigation.navigate('Activity');
      }),
    [push, navigation],
  );
}
