import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { registerBackgroundAlerts } from '@/features/alerts/backgroundAlerts';
import { createNativeServices } from '@/services/nativeServices';
import { App } from './App';

const services = createNativeServices();

registerBackgroundAlerts(services);
registerRootComponent(() => createElement(App, { services }));
