import { useSyncExternalStore } from 'react';

const ONLINE_STATE = { type: 'wifi', isConnected: true, isInternetReachable: true };
const OFFLINE_STATE = { type: 'none', isConnected: false, isInternetReachable: false };

type Listener = (state: typeof ONLINE_STATE) => void;

const listeners = new Set<Listener>();
let currentState = ONLINE_STATE;

function addEventListener(listener: Listener) {
  listeners.add(listener);
  // NetInfo reports the current state to every new listener.
  listener(currentState);
  return () => listeners.delete(listener);
}

/** Changes only what NetInfo reports. setOnline also makes the API unreachable. */
export function setNetInfoConnected(isConnected: boolean) {
  currentState = isConnected ? ONLINE_STATE : OFFLINE_STATE;
  listeners.forEach((listener) => listener(currentState));
}

jest.doMock('@react-native-community/netinfo', () => ({
  ...jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
  addEventListener,
  fetch: jest.fn(async () => currentState),
  refresh: jest.fn(async () => currentState),
  useNetInfo: () => useSyncExternalStore(addEventListener, () => currentState),
}));

beforeEach(() => setNetInfoConnected(true));
