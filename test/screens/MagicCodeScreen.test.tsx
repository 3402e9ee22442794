import { screen } from '@testing-library/react-native';

import { addUser } from '../api/records';
import { failNextRequest, getRequests } from '../api/requests';
import { MAGIC_CODE } from '../api/routes/accounts';
import { findFeedTab } from '../support/accounts';
import { fillField, pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';

async function requestMagicEmail(email = addUser().email) {
  await renderApp({ route: { name: 'SignIn' } });
  await fillField('E-mail', email);
  await pressButton('E-mail me a magic link');
}

it('signs in as soon as a pasted code is complete', async () => {
  await requestMagicEmail();

  await fillField('6-digit code', ` ${MAGIC_CODE.slice(0, 3)} ${MAGIC_CODE.slice(3)}`);

  expect(await findFeedTab()).toBeOnTheScreen();
});

it('leads a new address to Profile setup', async () => {
  await requestMagicEmail('New@Example.com ');

  await fillField('6-digit code', MAGIC_CODE);

  expect(await screen.findByText('Make it yours')).toBeOnTheScreen();
});

it('validates only the address before sending', async () => {
  await requestMagicEmail('');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a valid e-mail address');
});

it('stays on the form when the e-mail cannot be sent', async () => {
  failNextRequest('POST /auth/magic', { status: 503, code: 'mail_unavailable' });

  await requestMagicEmail();

  expect(await screen.findByText(/couldn't send the e-mail/)).toBeOnTheScreen();
});

it.each([
  [{ status: 401, code: 'magic_code_invalid' }, /code is wrong/],
  [{ status: 429, code: 'magic_code_locked' }, /Tap the link in the e-mail instead/],
] as const)('explains %j and empties the input', async (failure, expectedMessage) => {
  await requestMagicEmail();
  failNextRequest('POST /auth/magic/verify', failure);

  await fillField('6-digit code', '000000');

  await screen.findByText(expectedMessage);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('retries the same code after a connection failure', async () => {
  await requestMagicEmail();
  failNextRequest('POST /auth/magic/verify', 'connection_dropped');
  await fillField('6-digit code', MAGIC_CODE);

  await pressButton('Retry');

  expect(await findFeedTab()).toBeOnTheScreen();
});

it('sends again after the countdown, and restarts it', async () => {
  await requestMagicEmail();
  await screen.findByText(/Send again in/);
  const getRealTimeMs = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() + 30_000);

  await pressButton('Send again').finally(() => clock.mockRestore());

  await screen.findByText(/Send again in/);
  expect(getRequests('POST /auth/magic')).toHaveLength(2);
});
