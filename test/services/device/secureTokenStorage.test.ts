import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from '../../../src/services/device/secureTokenStorage';

it('has no token on a fresh install', async () => {
  expect(await secureTokenStorage.getToken()).toBeNull();
});

it('returns the token that was stored last', async () => {
  await secureTokenStorage.setToken('first-token');
  await secureTokenStorage.setToken('second-token');

  expect(await secureTokenStorage.getToken()).toBe('second-token');
});

it('stores the token under a key that the secure store accepts', async () => {
  await secureTokenStorage.setToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    'token',
  );
});

it('deletes the token', async () => {
  await secureTokenStorage.setToken('token');

  await secureTokenStorage.deleteToken();

  expect(await secureTokenStorage.getToken()).toBeNull();
});
