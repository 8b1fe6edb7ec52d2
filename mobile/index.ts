import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createNativeServices } from '@/services/nativeServices';
import { App } from './App';

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
