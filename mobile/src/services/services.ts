import { createContext, use } from 'react';
import type { AccessTokenStorage } from './accessTokenStorage';
import type { AlertSound } from './alertSound';
import type { LayoutDirection } from './layoutDirection';
import type { LocalFiles } from './localFiles';
import type { MapService } from './map/mapService';
import type { PaymentBrowser } from './paymentBrowser';
import type { PrinterService } from './printer/printerService';
import type { PushService } from './push/pushService';
import type { Sharing } from './sharing';

/** What the app needs from its device and its deployment. The entry point passes them in. */
export type Services = {
  apiUrl: string;
  accessTokenStorage: AccessTokenStorage;
  layoutDirection: LayoutDirection;
  paymentBrowser: PaymentBrowser;
  push: PushService;
  alertSound: AlertSound;
  printer: PrinterService;
  /** null when the build has no map token. */
  map: MapService | null;
  sharing: Sharing;
  localFiles: LocalFiles;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
