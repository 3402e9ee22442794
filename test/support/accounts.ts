import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/components/common/tabRole';
import { TEST_PASSWORD } from '../api/records';
import { fillField, pressButton } from './actions';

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
