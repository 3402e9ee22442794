import type { Page } from '@playwright/test';

import { openSettings, pickAvatar, submitCredentials } from './support/accounts';
import type { ApiServer } from './support/apiServer';
import { getButton, getField, getHeading, openTab, tapButton } from './support/controls';
import { EMPTY_FEED_TITLE } from './support/feed';
import { expect, test } from './support/fixtures';

function refuseApiConnections(page: Page, server: ApiServer) {
  return page.route(`${server.url}/**`, (route) => route.abort('connectionrefused'));
}

test('a new user sets the handle mia_fit and sees an empty feed, 0 followers and a score of 0', async ({
  openApp,
}) => {
  const page = await openApp();

  await submitCredentials(page, 'Create account', 'mia@example.com');
  await getField(page, 'Handle').pressSequentially('@Mia_Fit ');
  await getField(page, 'Display name').fill('Mia Santos');
  await tapButton(page, 'Start swiping');

  await expect(getHeading(page, EMPTY_FEED_TITLE)).toBeVisible();
  await openTab(page, 'Profile');
  await expect(getHeading(page, '@mia_fit')).toHaveText('@mia_fit');
  await expect(getButton(page, /^0 followers$/i)).toBeVisible();
  await expect(page.getByLabel('THING score 0, Unranked')).toBeVisible();
});

test('an edited bio and avatar show on the profile', async ({ api, server, openApp }) => {
  const page = await openApp(await api.createUser('mia'));
  await openTab(page, 'Profile');
  await tapButton(page, 'Edit profile');

  await pickAvatar(page);
  await getField(page, 'Bio (optional)').fill('Linen & <denim>');
  await tapButton(page, 'Save');

  await expect(page.locator(`img[src^="${server.url}/media/"]`)).toBeVisible();
  await expect(page.getByText('Linen & <denim>')).toBeVisible();
});

test('a session survives a reload, also while the server is down', async ({
  api,
  server,
  openApp,
}) => {
  const mia = await api.createUser('mia');
  const page = await openApp();
  await submitCredentials(page, 'Sign in', mia.email);
  await expect(getHeading(page, EMPTY_FEED_TITLE)).toBeVisible();

  await refuseApiConnections(page, server);
  await page.reload();
  await expect(getHeading(page, "You're offline")).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(getHeading(page, EMPTY_FEED_TITLE)).toBeVisible();
});

test('signing in can be retried once the server is reachable', async ({ api, server, openApp }) => {
  const mia = await api.createUser('mia');
  const page = await openApp();
  await refuseApiConnections(page, server);
  await submitCredentials(page, 'Sign in', mia.email);
  await expect(page.getByRole('alert')).toContainText("Can't reach Swingtag");

  await page.unrouteAll();
  await tapButton(page, 'Sign in');

  await expect(getHeading(page, EMPTY_FEED_TITLE)).toBeVisible();
});

test('an open app shows a suspension at once and leaves it when it is reversed', async ({
  api,
  server,
  openApp,
}) => {
  const [mia, lena, moderator] = await Promise.all([
    api.createUser('mia'),
    api.createUser('lena'),
    api.createUser('moderator'),
  ]);
  await server.runCli('grant-moderator', moderator.email);
  const target = { targetType: 'user', targetId: mia.id };
  await api.sendRequest(lena, 'POST', '/reports', { ...target, reason: 'spam' });
  const page = await openApp(mia);
  await expect(getHeading(page, EMPTY_FEED_TITLE)).toBeVisible();

  await api.sendRequest(moderator, 'POST', '/moderation/actions', { ...target, action: 'suspend' });
  await expect(getHeading(page, 'Your account is suspended')).toBeVisible();

  await api.sendRequest(moderator, 'POST', '/moderation/actions', {
    ...target,
    action: 'unsuspend',
  });
  await expect(getHeading(page, EMPTY_FEED_TITLE)).toBeVisible({ timeout: 30_000 });
});

test('deleting an account returns to Welcome and frees its address and handle', async ({
  api,
  openApp,
}) => {
  const mia = await api.createUser('mia');
  const page = await openApp(mia);
  await openSettings(page);

  await tapButton(page, 'Delete account');
  await tapButton(page, 'Delete my account');

  await expect(page.getByText('Your account was deleted')).toBeAttached();
  await submitCredentials(page, 'Create account', mia.email);
  await getField(page, 'Handle').fill('mia');
  await expect(page.getByLabel('Handle is available')).toBeVisible();
});
