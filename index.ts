import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import type { AppServices } from './src/services/appServices';
import { documentFileStorage } from './src/services/device/documentFileStorage';
import { expoDeviceNotifications } from './src/services/device/expoDeviceNotifications';
import { secureTokenStorage } from './src/services/device/secureTokenStorage';

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string') {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the API origin when the app is bundled');
}

const services: AppServices = {
  apiUrl,
  tokenStorage: secureTokenStorage,
  fileStorage: documentFileStorage,
  deviceNotifications: expoDeviceNotifications,
};

registerRootComponent(() => createElement(App, { services }));
