import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { colorScheme } from 'nativewind';
import { useEffect, useState } from 'react';
import { watchConnectivity } from '@/api/connectivity';
import { adoptPhoneDirection } from '@/features/settings/reloadInLanguage';
import type { Services } from '@/services/services';
import { useDeviceSettings } from '@/store/deviceSettings';
import { FONT_ASSETS } from '@/theme/fonts';
import { restoreState } from './restoreState';

void preventAutoHideAsync();

/** Prepares everything that the first screen needs, behind the splash screen. */
export function useStartup(services: Services): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isRestored, setIsRestored] = useState(false);
  const theme = useDeviceSettings((settings) => settings.theme);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreState(services)
      .then(() => adoptPhoneDirection(services.layoutDirection))
      .finally(() => setIsRestored(true));
    return watchConnectivity(services.apiUrl);
  }, [services]);

  useEffect(() => colorScheme.set(theme), [theme]);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  return isReady;
}
