import type { LayoutDirection } from '@/services/layoutDirection';
import type { PaymentBrowser } from '@/services/paymentBrowser';
import type { Services } from '@/services/services';
import { createExpoGoServices, DEV_API_PORT } from '../expoGoServices';
import { fakeAccessTokenStorage } from '../fakeAccessTokenStorage';

const POPUP_POLL_INTERVAL_MS = 200;

const fakePaymentBrowser: PaymentBrowser = {
  async openPaymentPage(url) {
    const popup = window.open(url, 'payment', 'width=390,height=700');
    if (!popup) throw new Error('the browser blocked the payment popup');
    while (!popup.closed) {
      await new Promise((resolve) => setTimeout(resolve, POPUP_POLL_INTERVAL_MS));
    }
  },
};

function createFakeLayoutDirection(): LayoutDirection {
  const browserDirection = navigator.language.startsWith('ar') ? 'rtl' : 'ltr';
  document.dir = localStorage.getItem('direction') ?? browserDirection;
  document.documentElement.lang = document.dir === 'rtl' ? 'ar' : 'en';
  return {
    isRTL: document.dir === 'rtl',
    async reloadInDirection(isRTL) {
      localStorage.setItem('direction', isRTL ? 'rtl' : 'ltr');
      location.reload();
    },
  };
}

/** Also replaces the services that Expo Go has and a browser lacks. */
export function createBrowserServices(): Services {
  return {
    ...createExpoGoServices(),
    // The API server itself serves an exported preview, for the end-to-end tests.
    apiUrl: __DEV__ ? `http://${location.hostname}:${DEV_API_PORT}` : location.origin,
    accessTokenStorage: fakeAccessTokenStorage,
    layoutDirection: createFakeLayoutDirection(),
    paymentBrowser: fakePaymentBrowser,
  };
}
