import './failOnConsoleOutput';
import './mocks/appState';
import './mocks/asyncStorage';
import './mocks/bottomSheet';
import './mocks/expoAudio';
import './mocks/expoClipboard';
import './mocks/expoCrypto';
import './mocks/expoHaptics';
import './mocks/expoImage';
import './mocks/expoImageManipulator';
import './mocks/expoImagePicker';
import './mocks/expoNotifications';
import './mocks/expoSecureStore';
import './mocks/expoWebBrowser';
import './mocks/keyboardController';
import './mocks/layout';
import './mocks/linking';
import './mocks/netInfo';
import './mocks/safeArea';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  // HTTP responses, socket events and animation frames arrive on their own schedule, so they cannot
  // be wrapped in act(). Testing Library still enables the flag for its own calls.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// A cache entry's garbage collection timer must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
