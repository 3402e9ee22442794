// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { colors } from './src/styles/colors';

const APPLICATION_ID = 'app.swingtag';

const config: ExpoConfig = {
  name: 'Swingtag',
  slug: 'swingtag',
  scheme: 'swingtag',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: colors.text,
    },
    // A restored offline queue would reuse sequence numbers that the server has already applied.
    allowBackup: false,
    // Declared by Expo's template and libraries for features that the app does not use.
    blockedPermissions: [
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-web-browser',
    [
      'expo-audio',
      {
        microphonePermission: 'Swingtag uses the microphone to record voice comments and messages.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Swingtag uses the camera to photograph your looks and profile picture.',
        photosPermission: 'Swingtag uses the photos you choose for your looks and profile picture.',
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.text }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: colors.background },
    ],
  ],
};

export default config;
