import { fireEvent, screen } from '@testing-library/react-native';

import { addUser } from '../api/records';
import { getRequests, pauseRequests } from '../api/requests';
import { findFeedTab, submitCredentials } from '../support/accounts';
import { pressButton } from '../support/actions';
import { renderApp, restartApp, setOnline } from '../support/renderApp';

it('signs in with an address typed with capitals and spaces', async () => {
  addUser({ email: 'mia@example.com' });
  await renderApp();

  await submitCredentials('Sign in', ' Mia@Example.com ');

  expect(await findFeedTab()).toBeOnTheScreen();
});

it('keeps the session across a restart', async () => {
  await renderApp();
  await submitCredentials('Sign in', addUser().email);
  await findFeedTab();

  await restartApp();

  expect(await findFeedTab()).toBeOnTheScreen();
});

it('shows wrong credentials beside the password and keeps the input', async () => {
  await renderApp();

  await submitCredentials('Sign in', addUser().email, 'wrong password');

  expect(await screen.findByHintText("That e-mail and password don't match.")).toHaveDisplayValue(
    'wrong password',
  );
});

it('can be retried after the server was unreachable', async () => {
  await renderApp();
  await setOnline(false);
  await submitCredentials('Sign in', addUser().email);
  await screen.findByText(/needs a connection/);

  await setOnline(true);
  await pressButton('Sign in');

  expect(await findFeedTab()).toBeOnTheScreen();
});

it('ignores the return key while a request is pending', async () => {
  await renderApp();
  const resumeRequests = pauseRequests('POST /auth/login');
  await submitCredentials('Sign in', addUser().email);
  await screen.findByRole('button', { name: 'Sign in', busy: true });

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  resumeRequests();

  await findFeedTab();
  expect(getRequests('POST /auth/login')).toHaveLength(1);
});

it('hides the password until the user asks to see it', async () => {
  await renderApp({ route: { name: 'SignIn' } });
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
