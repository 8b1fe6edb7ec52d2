import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { App } from '../mobile/App';
import { BrowserPreview } from './browser/BrowserPreview';
import { createBrowserServices } from './browser/browserServices';
import { createExpoGoServices } from './expoGoServices';

const isBrowser = Platform.OS === 'web';
const services = isBrowser ? createBrowserServices() : createExpoGoServices();

export function DevApp(): ReactNode {
  const app = <App services={services} />;
  return isBrowser ? <BrowserPreview>{app}</BrowserPreview> : app;
}
