// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import releaseConfig from '../app.config';

const config: ExpoConfig = {
  ...releaseConfig,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  web: { favicon: require.resolve('../assets/icon.png') },
};

export default config;
