// Development entry for browsers. Phones load index.native.tsx.
import '@expo/metro-runtime';
import './browser/polyfills';

import { registerRootComponent } from 'expo';

import { indexedDbFileStorage } from './browser/indexedDbFileStorage';
import { localTokenStorage } from './browser/localTokenStorage';
import type { PreviewOptions } from './browser/previewOptions';
import { DevelopmentApp } from './DevelopmentApp';
import { getDevelopmentApiUrl } from './developmentApiUrl';
import { fakeDeviceNotifications } from './fakeDeviceNotifications';

const options: PreviewOptions = window.previewOptions ?? {
  apiUrl: getDevelopmentApiUrl(window.location.host),
  hasDemoSignIn: true,
};

const services = {
  apiUrl: options.apiUrl,
  tokenStorage: localTokenStorage,
  fileStorage: indexedDbFileStorage,
  deviceNotifications: fakeDeviceNotifications,
};

registerRootComponent(() => (
  <DevelopmentApp services={services} hasDemoSignIn={options.hasDemoSignIn} />
));
