import {
  followMagicLink,
  openSettings,
  readMagicEmail,
  requestMagicEmail,
  submitCredentials,
} from './support/accounts';
import { getField, getHeading, tapButton } from './support/controls';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'a brand new password';

test('a magic link creates an account through the landing page, and works once', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  const { link } = await requestMagicEmail(page, server, 'mia@example.com');

  await followMagicLink(page, link);
  await expect(getHeading(page, 'Make it yours')).toBeVisible();

  await page.goto(link);
  await expect(getHeading(page, 'This link was already used')).toBeVisible();
});

test('a magic code signs in after a wrong one, and reports the cleared password', async ({
  api,
  server,
  openApp,
}) => {
  const mia = await api.createUser('mia');
  const page = await openApp();
  const { code } = await requestMagicEmail(page, server, mia.email);
  await getField(page, '6-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');

  await getField(page, '6-digit code').pressSequentially(code);

  await expect(page.getByText('Your old password was removed')).toBeVisible();
  await tapButton(page, 'Not now');
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('an expired link leads to a new one', async ({ server, openApp }) => {
  const page = await openApp();
  const { link: expiredLink } = await requestMagicEmail(page, server, 'mia@example.com');
  await server.runQuery("update magic_tokens set expires_at = now() - interval '1 minute'");

  await followMagicLink(page, expiredLink);
  await tapButton(page, 'Get a new link');
  await getField(page, 'E-mail').fill('mia@example.com');
  await tapButton(page, 'Send the e-mail');
  await followMagicLink(page, (await readMagicEmail(page, server)).link);

  await expect(getHeading(page, 'Make it yours')).toBeVisible();
});

test('changing the password signs another phone out, where the new password then works', async ({
  api,
  server,
  openApp,
}) => {
  const mia = await api.createUser('mia');
  await server.runQuery('update users set email_verified_at = now()');
  const otherPage = await openApp(mia);
  const page = await openApp();
  await submitCredentials(page, 'Sign in', mia.email);
  await openSettings(page);

  await tapButton(page, 'Change password');
  await tapButton(page, 'Send the e-mail');
  await getField(page, '6-digit code').fill((await readMagicEmail(page, server)).code);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await tapButton(page, 'Save password');

  await expect(getHeading(page, 'Settings')).toBeVisible();
  await submitCredentials(otherPage, 'Sign in', mia.email, NEW_PASSWORD);
  await expect(otherPage.getByRole('tab', { name: 'Feed' })).toBeVisible();
});
