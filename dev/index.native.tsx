// Development entry for phones. Browsers load index.tsx.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { documentFileStorage } from '../src/services/device/documentFileStorage';
import { secureTokenStorage } from '../src/services/device/secureTokenStorage';
import { DevelopmentApp } from './DevelopmentApp';
import { getDevelopmentApiUrl } from './developmentApiUrl';
import { fakeDeviceNotifications } from './fakeDeviceNotifications';

const services = {
  apiUrl: getDevelopmentApiUrl(Constants.expoConfig?.hostUri ?? 'localhost'),
  tokenStorage: secureTokenStorage,
  fileStorage: documentFileStorage,
  deviceNotifications: fakeDeviceNotifications,
};

registerRootComponent(() => <DevelopmentApp services={services} hasDemoSignIn />);
