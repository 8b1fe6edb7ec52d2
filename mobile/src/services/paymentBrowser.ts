import { openAuthSessionAsync } from 'expo-web-browser';

export type PaymentBrowser = {
  /** Resolves when the page closes. Only the server knows whether the payment succeeded. */
  openPaymentPage: (url: string) => Promise<void>;
};

const RETURN_URL = 'tarish://payment-return';

export const nativePaymentBrowser: PaymentBrowser = {
  async openPaymentPage(url) {
    // An ephemeral session skips the iOS prompt that asks to "sign in" to the gateway's site.
    await openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true });
  },
};
