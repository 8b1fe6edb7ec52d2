import { configureHttpClient } from '@/api/httpClient';
import { startOrderAlerts } from '@/features/alerts/orderAlerts';
import { endSignIn } from '@/features/auth/signInLifecycle';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/services';
import { resolveLanguage, useDeviceSettings } from '@/store/deviceSettings';
import { SIGNED_OUT_STATE, useSignInState } from '@/store/signInState';

/** Loads the settings and the sign-in from the phone's storage. Needs no network and no screen. */
export async function restoreState(services: Services): Promise<void> {
  const [accessToken] = await Promise.all([
    // An unreadable keychain item must lead to the sign-in screen, not block the start.
    services.accessTokenStorage.readToken().catch(() => null),
    useDeviceSettings.persist.rehydrate(),
    useSignInState.persist.rehydrate(),
  ]);
  // On iOS the token outlives a reinstall, while the account in AsyncStorage does not.
  const isSignedIn = accessToken !== null && useSignInState.getState().account !== null;
  useSignInState.setState(isSignedIn ? { accessToken } : SIGNED_OUT_STATE);

  await i18n.changeLanguage(resolveLanguage());
  configureHttpClient({
    apiUrl: services.apiUrl,
    getAccessToken: () => useSignInState.getState().accessToken,
    onTokenRefused: () => void endSignIn(services, { hasExpired: true }),
  });
  startOrderAlerts(services);
}
