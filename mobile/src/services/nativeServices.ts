import { readApiUrl } from '@/config/buildSettings';
import { nativeAccessTokenStorage } from './accessTokenStorage';
import { nativeLayoutDirection } from './layoutDirection';
import { nativePaymentBrowser } from './paymentBrowser';
import type { Services } from './services';

export function createNativeServices(): Services {
  return {
    apiUrl: readApiUrl(),
    accessTokenStorage: nativeAccessTokenStorage,
    layoutDirection: nativeLayoutDirection,
    paymentBrowser: nativePaymentBrowser,
  };
}
