import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';

jest
  .mocked(Linking.addEventListener)
  .mockImplementation((eventName, listener) => DeviceEventEmitter.addListener(eventName, listener));

// expo-linking reads the scheme from the manifest, which is empty in Jest.
jest.doMock('expo-constants', () => {
  const expoConstants = jest.requireActual('expo-constants');
  return {
    ...expoConstants,
    __esModule: true,
    default: {
      ...expoConstants.default,
      expoConfig: { scheme: 'swingtag' },
      executionEnvironment: 'bare',
    },
  };
});

/** Sets the deep link that launches the app. Call it before renderApp. */
export function setInitialUrl(url: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

/** Delivers a deep link to the running app. */
export async function openDeepLink(url: string) {
  await act(async () => DeviceEventEmitter.emit('url', { url }));
}

beforeEach(() => setInitialUrl(null));
