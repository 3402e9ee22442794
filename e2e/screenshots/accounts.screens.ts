import {
  followMagicLink,
  openSettings,
  pickAvatar,
  readMagicEmail,
  submitCredentials,
} from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getField, getHeading, tapButton } from '../support/controls';
import { getVoteButton } from '../support/feed';
import { test } from '../support/fixtures';

test.describe('without demo data', () => {
  // The landing page's Content-Security-Policy would block the injected axe script.
  test.use({ hasDemoData: false, bypassCSP: true });

  test('joining', async ({ api, openApp }) => {
    await api.createUser('mia');
    const page = await openApp();
    await getHeading(page, 'Is it a thing').waitFor();
    await captureScreen(page, 'account-welcome');

    await submitCredentials(page, 'Create account', 'mia@', 'short');
    await page.getByText('Use at least 8 characters').waitFor();
    await captureScreen(page, 'account-sign-up-errors');

    await tapButton(page, 'Community rules');
    await getHeading(page, 'Tag honestly').waitFor();
    await captureScreen(page, 'account-community-rules');

    await page.reload();
    await submitCredentials(page, 'Create account', 'mia.santos@example.com');
    await getHeading(page, 'Make it yours').waitFor();
    await captureScreen(page, 'account-profile-setup-empty');

    await getField(page, 'Handle').fill('mia');
    await page.getByText('This handle is taken').waitFor();
    await captureScreen(page, 'account-profile-setup-handle-taken');

    await pickAvatar(page);
    await getField(page, 'Handle').fill('mia_fit');
    await getField(page, 'Display name').fill('Mia Santos');
    await getField(page, 'Bio (optional)').fill(
      'Linen, denim and whatever the charity shop gives me.',
    );
    await page.getByLabel('Handle is available').waitFor();
    await captureScreen(page, 'account-profile-setup');
  });

  test('signing in and magic links', async ({ api, server, openApp }) => {
    const mia = await api.createUser('mia');
    const page = await openApp();
    await submitCredentials(page, 'Sign in', mia.email, 'wrong password');
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'account-sign-in');

    await tapButton(page, 'Forgot password?');
    await getHeading(page, 'Forgot password?').waitFor();
    await captureScreen(page, 'magic-forgot-password');

    await tapButton(page, 'Send the e-mail');
    const { link, code } = await readMagicEmail(page, server);
    await getField(page, '6-digit code').fill('481');
    await captureScreen(page, 'magic-code');

    const otherPage = await openApp(await api.createUser('lena'));
    await otherPage.goto(link);
    await captureScreen(otherPage, 'magic-landing-page');
    await followMagicLink(otherPage, link);
    await getHeading(otherPage, 'Switch account?').waitFor();
    await captureScreen(otherPage, 'magic-switch-account');

    await getField(page, '6-digit code').fill(code);
    await getHeading(page, 'Set a password').waitFor();
    await captureScreen(page, 'magic-set-password');

    await followMagicLink(page, link);
    await page.getByRole('button', { name: 'Continue' }).waitFor();
    await captureScreen(page, 'magic-link-used');
  });

  test('suspension', async ({ api, server, openApp }) => {
    const mia = await api.createUser('mia');
    await server.runQuery("update users set status = 'suspended'");
    const page = await openApp(mia);
    await getHeading(page, 'Your account is suspended').waitFor();
    await captureScreen(page, 'account-suspended');
  });
});

test('settings', async ({ api, openApp }) => {
  const page = await openApp(await api.logInDemoUser('moderator'));
  await page.route('**/vote', (route) => route.abort());
  await getVoteButton(page, 'THING').tap();
  await openSettings(page);
  await page.getByRole('button', { name: /^Moderation \d/ }).waitFor();
  await page.getByRole('switch', { name: 'New followers' }).tap();
  await captureScreen(page, 'settings');

  await tapButton(page, 'Sign out');
  await getHeading(page, 'Sign out?').waitFor();
  await captureScreen(page, 'settings-sign-out');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Delete account');
  await getHeading(page, 'Delete your account?').waitFor();
  await captureScreen(page, 'settings-delete-account');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Change password');
  await getHeading(page, "Confirm it's you").waitFor();
  await captureScreen(page, 'settings-change-password');

  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await tapButton(page, 'Edit profile');
  await page.getByLabel('Handle is available').waitFor();
  await captureScreen(page, 'account-edit-profile');
});
