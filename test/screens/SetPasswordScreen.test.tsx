import { screen } from '@testing-library/react-native';

import { addUser, addUserWithoutProfile, passwordsByUserId } from '../api/records';
import { failNextRequest } from '../api/requests';
import { addMagicLink, MAGIC_CODE } from '../api/routes/accounts';
import { findFeedTab } from '../support/accounts';
import { fillField, pressButton } from '../support/actions';
import { openDeepLink } from '../support/mocks/linking';
import { renderApp } from '../support/renderApp';

const NEW_PASSWORD = 'a brand new password';

async function verifyByCode() {
  await pressButton('Send the e-mail');
  await fillField('6-digit code', MAGIC_CODE);
}

async function submitNewPassword() {
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Save password');
}

it('replaces a forgotten password and opens the feed', async () => {
  const user = addUser();
  await renderApp({ route: { name: 'SignIn' } });
  await fillField('E-mail', user.email);
  await pressButton('Forgot password?');
  await verifyByCode();

  await submitNewPassword();

  await findFeedTab();
  expect(passwordsByUserId.get(user.id)).toBe(NEW_PASSWORD);
});

it('changes the password from Settings and returns there', async () => {
  const user = addUser();
  await renderApp({ user, route: { name: 'Settings' } });
  await pressButton('Change password');
  await verifyByCode();

  await submitNewPassword();

  await screen.findByRole('heading', { name: 'Settings' });
  expect(passwordsByUserId.get(user.id)).toBe(NEW_PASSWORD);
});

it('can be skipped after the first proof cleared the password', async () => {
  await renderApp();

  await openDeepLink(addMagicLink(addUserWithoutProfile().email, { isPasswordCleared: true }));
  await screen.findByText('Your old password was removed');
  await pressButton('Not now');

  expect(await screen.findByText('Make it yours')).toBeOnTheScreen();
});

it('offers a new verification when the proof is too old', async () => {
  await renderApp();
  await openDeepLink(addMagicLink(addUser().email, { purpose: 'set_password' }));
  failNextRequest('PUT /me/password', { status: 403, code: 'verification_required' });
  await submitNewPassword();

  await pressButton('Confirm e-mail');

  expect(await screen.findByText("Confirm it's you")).toBeOnTheScreen();
});
