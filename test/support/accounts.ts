import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/components/common/tabRole';
import { secureTokenStorage } from '../../src/services/device/secureTokenStorage';
import { TEST_PASSWORD } from '../api/records';
import { fillField, pressButton } from './actions';
import { storedFiles } from './deviceServices';

export function findFeedTab() {
  return screen.findByRole(TAB_ROLE, { name: 'Feed' });
}

export function findWelcomeHeading() {
  return screen.findByRole('heading', { name: /Is it a thing/ });
}

/** Goes from Welcome through the form whose button is `action`. */
export async function submitCredentials(
  action: 'Sign in' | 'Create account',
  email: string,
  password = TEST_PASSWORD,
) {
  await pressButton(action);
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton(action);
}

export async function expectEmptyDevice() {
  await findWelcomeHeading();
  await waitFor(() => expect(storedFiles.size).toBe(0));
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await secureTokenStorage.getToken()).toBeNull();
}
