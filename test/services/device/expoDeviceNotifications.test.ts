import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoDeviceNotifications } from '../../../src/services/device/expoDeviceNotifications';

it('reads the permission without showing the prompt', async () => {
  expect(await expoDeviceNotifications.getPermission()).toBe('undetermined');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('returns the permission that the prompt granted', async () => {
  expect(await expoDeviceNotifications.requestPermission()).toBe('granted');
});

it('creates a notification channel only on Android', async () => {
  await expoDeviceNotifications.requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

it('returns the native device token with its platform', async () => {
  expect(await expoDeviceNotifications.getDeviceToken()).toEqual({
    token: 'native-device-token',
    platform: Platform.OS,
  });
});
