import { screen } from '@testing-library/react-native';

import { addUser } from '../api/records';
import { failNextRequest, getRequests } from '../api/requests';
import { submitCredentials } from '../support/accounts';
import { pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';

it('sends the password untrimmed', async () => {
  await renderApp();

  await submitCredentials('Create account', 'mia@example.com', ' two spaces ');

  await screen.findByText('Make it yours');
  expect(getRequests('POST /auth/signup')).toMatchObject([{ body: { password: ' two spaces ' } }]);
});

it.each([
  ['Enter a valid e-mail address', 'mia@', 'long enough'],
  ['Use at least 8 characters', 'mia@example.com', '👩‍👩‍👧'.repeat(7)],
  ['Use 128 characters or fewer', 'mia@example.com', 'x'.repeat(129)],
])('shows "%s" without a request', async (expectedMessage, email, password) => {
  await renderApp();

  await submitCredentials('Create account', email, password);

  await screen.findByText(expectedMessage);
  expect(getRequests('POST /auth/signup')).toEqual([]);
});

it('shows a taken address beside its field', async () => {
  const { email } = addUser();
  await renderApp();

  await submitCredentials('Create account', email, 'another password');

  expect(await screen.findByHintText(/already has an account/)).toHaveDisplayValue(email);
});

it('continues to Profile setup when it is repeated after a lost response', async () => {
  await renderApp();
  failNextRequest('POST /auth/signup', 'response_lost');
  await submitCredentials('Create account', 'mia@example.com');
  await screen.findByText(/needs a connection/);

  await pressButton('Create account');

  expect(await screen.findByText('Make it yours')).toBeOnTheScreen();
});
