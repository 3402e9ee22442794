import { Platform } from 'react-native';

const setNotificationChannelAsync = jest.fn(async () => null);

// Android 13 shows the permission prompt only after the app has created a channel.
function canShowPrompt() {
  return Platform.OS !== 'android' || setNotificationChannelAsync.mock.calls.length > 0;
}

// expo-notifications throws on import without its native module.
jest.doMock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  getDevicePushTokenAsync: jest.fn(async () => ({
    type: Platform.OS,
    data: 'native-device-token',
  })),
  getPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  requestPermissionsAsync: jest.fn(async () => ({
    status: canShowPrompt() ? 'granted' : 'undetermined',
  })),
  setNotificationChannelAsync,
}));
