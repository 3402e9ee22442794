import type { Route } from '@playwright/test';

import { getDemoAssetPath } from '../support/apiClient';
import { captureScreen } from '../support/captureScreen';
import { closeSheet } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { chooseSafetyOption, openSafetySetting } from '../support/safety';

test('reporting, blocking and moderation', async ({ api, openApp }) => {
  const page = await openApp(await api.logInDemoUser('moderator'));
  await page.getByRole('button', { name: 'More options' }).tap();
  await captureScreen(page, 'safety-menu');
  await page.getByRole('button', { name: 'Report look' }).tap();
  await page.getByRole('radio', { name: 'Scam link' }).tap();
  await captureScreen(page, 'safety-report');
  await closeSheet(page, 'Close');

  await chooseSafetyOption(page, 'Block @');
  await captureScreen(page, 'safety-block');
  await page.getByRole('checkbox', { name: 'Also report' }).tap();
  await page.getByRole('button', { name: 'Block and report' }).tap();
  await captureScreen(page, 'safety-block-and-report');
  await page.getByRole('checkbox', { name: 'Also report' }).tap();
  await page.getByRole('button', { name: 'Block', exact: true }).tap();
  await openSafetySetting(page, 'Blocked users');
  await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
  await captureScreen(page, 'safety-blocked-users');

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'Moderation' }).tap();
  await expect(page.getByRole('group').locator('img')).toBeVisible();
  await captureScreen(page, 'moderation-open');
  await page.getByRole('button', { name: 'Look · 5 reports' }).tap();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
  await captureScreen(page, 'moderation-detail');
  await closeSheet(page, 'Close');
  await page.getByRole('button', { name: 'Suspend user' }).first().tap();
  await captureScreen(page, 'moderation-suspend');
  await page.getByRole('button', { name: 'Suspend', exact: true }).tap();
  await expect(page.getByRole('tab', { name: 'Open 1' })).toBeVisible();
  await page.getByRole('tab', { name: 'Resolved' }).tap();
  await expect(page.getByRole('button', { name: 'Lift suspension' })).toBeVisible();
  await captureScreen(page, 'moderation-resolved');
});

test.describe('without demo data', () => {
  test.use({ hasDemoData: false });

  test('empty lists and the longest text', async ({ api, server, openApp }) => {
    const moderator = await api.createUser('robin');
    await server.runQuery("update users set role = 'moderator'");
    const page = await openApp(moderator);
    await openSafetySetting(page, 'Blocked users');
    await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
    await captureScreen(page, 'safety-blocked-users-empty');
    await page.getByRole('button', { name: 'Back' }).tap();
    const pausedRoute = new Promise<Route>((resolve) => {
      void page.route('**/moderation/reports*', resolve, { times: 1 });
    });
    await page.getByRole('button', { name: 'Moderation' }).tap();
    await captureScreen(page, 'moderation-loading');
    await (await pausedRoute).continue();
    await expect(page.getByText('Nothing to review')).toBeVisible();
    await captureScreen(page, 'moderation-empty');

    const handle = 'w'.repeat(20);
    const author = await api.createUser(handle);
    const avatar = await api.uploadMedia(
      author,
      'avatar',
      getDemoAssetPath('avatars/red-suit.jpg'),
    );
    await api.sendRequest(author, 'PUT', '/me/profile', {
      handle,
      displayName: 'W'.repeat(40),
      bio: 'Wide leg. '.repeat(16),
      avatarMediaId: avatar.id,
    });
    await api.sendRequest(moderator, 'POST', '/reports', {
      targetType: 'user',
      targetId: author.id,
      reason: 'harassment',
      note: 'Long note '.repeat(50),
    });
    await page.getByRole('button', { name: 'Refresh' }).tap();
    await expect(page.getByRole('group').locator('img')).toBeVisible();
    await captureScreen(page, 'moderation-long-text');
    await page.getByRole('button', { name: 'Account · 1 report' }).tap();
    await expect(page.getByRole('img', { name: 'Profile photo' })).toBeVisible();
    await captureScreen(page, 'moderation-long-text-detail');
    await closeSheet(page, 'Close');

    await page.context().setOffline(true);
    await page.getByRole('tab', { name: 'Resolved' }).tap();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, 'moderation-offline');
  });
});
