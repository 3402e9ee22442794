const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };

// expo-audio throws on import without its native module.
jest.doMock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(async () => GRANTED_PERMISSION),
  requestRecordingPermissionsAsync: jest.fn(async () => GRANTED_PERMISSION),
  setAudioModeAsync: jest.fn(async () => {}),
}));
