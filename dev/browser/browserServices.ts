import { setStringAsync } from 'expo-clipboard';
import { showSuccessToast } from '@/components/toasts';
import { i18n } from '@/i18n/i18n';
import type { AlertSound } from '@/services/alertSound';
import type { LayoutDirection } from '@/services/layoutDirection';
import type { LocalFiles } from '@/services/localFiles';
import type { PaymentBrowser } from '@/services/paymentBrowser';
import type { Services } from '@/services/services';
import type { Sharing } from '@/services/sharing';
import { createExpoGoServices, DEV_API_PORT } from '../expoGoServices';
import { fakeAccessTokenStorage } from '../fakeAccessTokenStorage';
import { useFakeMap } from '../fakeMap/fakeMap';
import { useFakePrinter } from '../fakePrinter';
import { useFakePush } from '../fakePush';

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

const fakeSharing: Sharing = {
  async shareText(message) {
    await setStringAsync(message);
    showSuccessToast(i18n.t('integrations.copied'));
  },

  async shareCsvFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
  },
};

const fakeLocalFiles: LocalFiles = {
  createUploadPart: async ({ uri }) => (await fetch(uri)).blob(),
  // A browser keeps picked files in memory only.
  deleteCachedFiles: async () => {},
};

/** A browser refuses to play audio until the user has interacted with the page. */
function muteUntilInteraction(sound: AlertSound): AlertSound {
  return {
    async playSound() {
      if (navigator.userActivation.hasBeenActive) await sound.playSound();
    },
  };
}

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
  // The end-to-end tests, and the browser's console, control the stand-ins through this.
  Object.assign(window, {
    standIns: { push: useFakePush, printer: useFakePrinter, map: useFakeMap },
  });
  const expoGoServices = createExpoGoServices();
  return {
    ...expoGoServices,
    // The API server itself serves an exported preview, for the end-to-end tests.
    apiUrl: __DEV__ ? `http://${location.hostname}:${DEV_API_PORT}` : location.origin,
    accessTokenStorage: fakeAccessTokenStorage,
    layoutDirection: createFakeLayoutDirection(),
    paymentBrowser: fakePaymentBrowser,
    alertSound: muteUntilInteraction(expoGoServices.alertSound),
    sharing: fakeSharing,
    localFiles: fakeLocalFiles,
  };
}
