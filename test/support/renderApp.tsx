import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions } from '@react-navigation/native';
import { act, cleanupAsync, render, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { App } from '../../App';
import { secureTokenStorage } from '../../src/services/device/secureTokenStorage';
import { navigationRef } from '../../src/services/navigationRef';
import { storeUser } from '../../src/services/sessionStorage';
import { clearSession, useSessionStore } from '../../src/stores/sessionStore';
import type { CurrentUser } from '../../src/types/api.generated';
import type { StackParams } from '../../src/types/navigation';
import { addSession } from '../api/records';
import { getApiUrl, setApiReachable } from '../api/server';
import { memoryFileStorage, mockDeviceNotifications } from './deviceServices';
import { setNetInfoConnected } from './mocks/netInfo';

type Route = {
  [Name in keyof StackParams]: { name: Name; params?: StackParams[Name] };
}[keyof StackParams];

type RenderOptions = {
  /** Stores a session for this user before the launch. */
  user?: CurrentUser;
  route?: Route;
};

export async function navigateTo(route: Route) {
  await act(async () => navigationRef.dispatch(CommonActions.navigate(route.name, route.params)));
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

/** Launches the whole app against the in-memory API, with whatever the device has stored. */
export async function renderApp({ user, route }: RenderOptions = {}) {
  if (user) {
    await secureTokenStorage.setToken(addSession(user).token);
    await storeUser(user);
  }
  const services = {
    apiUrl: getApiUrl(),
    tokenStorage: secureTokenStorage,
    fileStorage: memoryFileStorage,
    deviceNotifications: mockDeviceNotifications,
  };
  render(<App services={services} />);

  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) await navigateTo(route);
}

/** Discards the app's memory and keeps its storage, as when the system kills the process. */
export async function terminateApp() {
  const storageEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const token = await secureTokenStorage.getToken();

  await cleanupAsync();
  // Ending the session empties every store and cache. What it deletes from storage is restored below.
  if (useSessionStore.getState().isRestored) await clearSession();
  useSessionStore.setState({ isRestored: false });

  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storageEntries.map(([key, value]) => [key, value ?? '']));
  if (token) await secureTokenStorage.setToken(token);
}

export async function restartApp(options: RenderOptions = {}) {
  await terminateApp();
  await renderApp(options);
}

/** Toggles airplane mode: NetInfo reports the change, and the API is unreachable while offline. */
export async function setOnline(isOnline: boolean) {
  setApiReachable(isOnline);
  await act(async () => setNetInfoConnected(isOnline));
}

/** Has an effect only on the Android preset, so use it in a `*.test.android.tsx` file. */
export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

afterEach(terminateApp);
