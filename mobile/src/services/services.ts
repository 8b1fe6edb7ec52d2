import { createContext, use } from 'react';
import type { AccessTokenStorage } from './accessTokenStorage';
import type { LayoutDirection } from './layoutDirection';
import type { PaymentBrowser } from './paymentBrowser';

/** What the app needs from its device and its deployment. The entry point passes them in. */
export type Services = {
  apiUrl: string;
  accessTokenStorage: AccessTokenStorage;
  layoutDirection: LayoutDirection;
  paymentBrowser: PaymentBrowser;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
