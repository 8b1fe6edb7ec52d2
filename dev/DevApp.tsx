import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ServicesContext } from '@/services/services';
import { App } from '../mobile/App';
import { BrowserPreview } from './browser/BrowserPreview';
import { createBrowserServices } from './browser/browserServices';
import { createExpoGoServices } from './expoGoServices';
import { StandInPanel } from './StandInPanel';

const isBrowser = Platform.OS === 'web';
const services = isBrowser ? createBrowserServices() : createExpoGoServices();

export function DevApp(): ReactNode {
  const app = (
    <>
      <App services={services} />
      {__DEV__ && (
        <ServicesContext value={services}>
          <StandInPanel />
        </ServicesContext>
      )}
    </>
  );
  return isBrowser ? <BrowserPreview>{app}</BrowserPreview> : app;
}
