import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { DeviceNotifications } from './types';

export const expoDeviceNotifications: DeviceNotifications = {
  async getPermission() {
    const { status } = await Notifications.getPermissionsAsync();
    return status;
  },

  async requestPermission() {
    if (Platform.OS === 'android') {
      // Android 13 shows the permission prompt only after the app has created a channel.
      await Notifications.setNotificationChannelAsync('activity', {
        name: 'Activity',
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    const { status } = await Notifications.requestPermissionsAsync();
    return status;
  },

  async getDeviceToken() {
    const pushToken = await Notifications.getDevicePushTokenAsync();
    return { token: String(pushToken.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
};
