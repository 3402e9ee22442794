import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { addLook, addUser } from './api/records';
import { setApiReachable } from './api/server';
import { pressButton } from './support/actions';
import { getCurrentRoute, renderApp, terminateApp } from './support/renderApp';

describe.each([
  ['truncated JSON', '{"state":{"entries":[{"seq'],
  ['JSON of another shape', '{"version":1,"state":{"entries":7,"for_you":[null]}}'],
  ['JSON null', 'null'],
])('with %s in storage', (_description, corruptValue) => {
  it('loads the feed again when the cached cards are corrupt', async () => {
    const user = addUser();
    const look = addLook();
    await AsyncStorage.setItem(`user:${user.id}:feed`, corruptValue);

    await renderApp({ user });

    expect(await screen.findByText(look.caption)).toBeOnTheScreen();
  });

  it('sends new votes when the queue is corrupt', async () => {
    const user = addUser();
    const look = addLook();
    await AsyncStorage.setItem(`user:${user.id}:queue`, corruptValue);
    await renderApp({ user });
    await screen.findByText(look.caption);

    await pressButton('THING');

    await waitFor(() => expect(look.viewerVote).toBe('thing'));
  });

  it('stays signed in when everything but the session is corrupt', async () => {
    // TanStack Query's development build logs the cache that it discards.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await renderApp({ user: addUser() });
    await terminateApp();
    const keysReadAtLaunch = jest.mocked(AsyncStorage.getItem).mock.calls.map(([key]) => key);
    const corruptKeys = keysReadAtLaunch.filter((key) => key !== 'sessionUser');
    await AsyncStorage.multiSet(corruptKeys.map((key) => [key, corruptValue]));

    await renderApp();

    expect(corruptKeys).toContain('queryCache');
    expect(getCurrentRoute()?.name).toBe('Feed');
  });

  it('starts signed out when the stored user is corrupt', async () => {
    await renderApp({ user: addUser() });
    await terminateApp();
    await AsyncStorage.setItem('sessionUser', corruptValue);

    await renderApp();

    expect(getCurrentRoute()?.name).toBe('Welcome');
  });
});

it('starts signed out when the token cannot be decrypted', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Decryption failed'));

  await renderApp({ user: addUser() });

  expect(getCurrentRoute()?.name).toBe('Welcome');
});

it('stays signed in when the server is down at launch', async () => {
  setApiReachable(false);

  await renderApp({ user: addUser() });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('Feed');
});
