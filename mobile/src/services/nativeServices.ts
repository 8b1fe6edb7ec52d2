import { readApiUrl, readMapboxToken } from '@/config/buildSettings';
import { nativeAccessTokenStorage } from './accessTokenStorage';
import { createNativeAlertSound } from './alertSound';
import { nativeLayoutDirection } from './layoutDirection';
import { nativeLocalFiles } from './localFiles';
import { createMapboxMap } from './map/mapboxMap';
import { nativePaymentBrowser } from './paymentBrowser';
import { createBlePrinter } from './printer/blePrinter';
import { createNativePush } from './push/nativePush';
import type { Services } from './services';
import { nativeSharing } from './sharing';

export function createNativeServices(): Services {
  return {
    apiUrl: readApiUrl(),
    accessTokenStorage: nativeAccessTokenStorage,
    layoutDirection: nativeLayoutDirection,
    paymentBrowser: nativePaymentBrowser,
    push: createNativePush(),
    alertSound: createNativeAlertSound(),
    printer: createBlePrinter(),
    map: createMapboxMap(readMapboxToken()),
    sharing: nativeSharing,
    localFiles: nativeLocalFiles,
  };
}
