import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { DeviceNotifications } from '../src/services/device/types';

const PERMISSION_KEY = 'development.notificationPermission';

/** Grants every permission request. Browsers and Expo Go on Android have no device token. */
export const fakeDeviceNotifications: DeviceNotifications = {
  async getPermission() {
    return (await AsyncStorage.getItem(PERMISSION_KEY)) ? 'granted' : 'undetermined';
  },

  async requestPermission() {
    await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },

  async getDeviceToken() {
    return { token: randomUUID(), platform: Platform.OS === 'android' ? 'android' : 'ios' };
  },
};
