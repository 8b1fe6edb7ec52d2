import Constants from 'expo-constants';
import { nativeAccessTokenStorage } from '@/services/accessTokenStorage';
import { createNativeAlertSound } from '@/services/alertSound';
import { nativeLayoutDirection } from '@/services/layoutDirection';
import { nativeLocalFiles } from '@/services/localFiles';
import { nativePaymentBrowser } from '@/services/paymentBrowser';
import type { Services } from '@/services/services';
import { nativeSharing } from '@/services/sharing';
import { fakeMap } from './fakeMap/fakeMap';
import { fakePrinter } from './fakePrinter';
import { fakePush } from './fakePush';

export const DEV_API_PORT = 8000;

/** The native services that Expo Go can run, and stand-ins for the others. */
export function createExpoGoServices(): Services {
  // The phone loaded this bundle from the machine that also runs the API.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return {
    apiUrl: `http://${host}:${DEV_API_PORT}`,
    accessTokenStorage: nativeAccessTokenStorage,
    layoutDirection: nativeLayoutDirection,
    paymentBrowser: nativePaymentBrowser,
    alertSound: createNativeAlertSound(),
    sharing: nativeSharing,
    localFiles: nativeLocalFiles,
    push: fakePush,
    printer: fakePrinter,
    map: fakeMap,
  };
}
