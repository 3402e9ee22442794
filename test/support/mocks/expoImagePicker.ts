const CANCELED_RESULT = { canceled: true, assets: null };

jest.doMock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(async () => CANCELED_RESULT),
  launchImageLibraryAsync: jest.fn(async () => CANCELED_RESULT),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
