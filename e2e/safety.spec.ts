import { randomUUID } from 'node:crypto';

import type { Conversation } from '../src/types/api.generated';
import { type ApiClient, getDemoAssetPath, type TestUser } from './support/apiClient';
import { EMPTY_FEED_TITLE } from './support/feed';
import { expect, test as baseTest } from './support/fixtures';
import { chooseSafetyOption, openSafetySetting } from './support/safety';

const test = baseTest.extend<{ moderator: TestUser }>({
  async moderator({ api, server }, provide) {
    const user = await api.createUser('robin');
    await server.runCli('grant-moderator', user.email);
    await provide(user);
  },
});

async function reportLook(api: ApiClient, reporterHandle: string, targetId: string) {
  const report = { targetType: 'look', targetId, reason: 'spam' };
  await api.sendRequest(await api.createUser(reporterHandle), 'POST', '/reports', report);
}

async function sendVoiceMessage(api: ApiClient, sender: TestUser, recipient: TestUser) {
  const clip = await api.uploadMedia(sender, 'voice', getDemoAssetPath('voice/sizing.m4a'));
  const conversation = await api.sendRequest<Conversation>(sender, 'POST', '/conversations', {
    userId: recipient.id,
  });
  const message = { id: randomUUID(), kind: 'voice', mediaId: clip.id };
  await api.sendRequest(sender, 'POST', `/conversations/${conversation.id}/messages`, message);
  return message;
}

test("blocking removes a creator's looks and the follow, and disables Message", async ({
  api,
  server,
  openApp,
}) => {
  const viewer = await api.createUser('mia');
  const creator = await api.createUser('lena');
  await api.createLook(creator);
  await api.createLook(creator);
  await api.sendRequest(viewer, 'PUT', `/users/${creator.id}/follow`);
  const page = await openApp(viewer);

  await chooseSafetyOption(page, 'Block @lena');
  await page.getByRole('button', { name: 'Block', exact: true }).tap();

  await expect(page.getByText(EMPTY_FEED_TITLE)).toBeVisible();
  await openSafetySetting(page, 'Blocked users');
  await page.getByText('@lena', { exact: true }).tap();
  await expect(page.getByRole('button', { name: /^Message/ })).toBeDisabled();
  expect(await server.runQuery('select from follows')).toEqual([]);
});

test("a block removes the blocker's cards from the other user's open app", async ({
  api,
  openApp,
}) => {
  const viewer = await api.createUser('mia');
  const creator = await api.createUser('lena');
  const look = await api.createLook(creator);
  const page = await openApp(viewer);
  await expect(page.getByText(look.caption)).toBeVisible();

  // The socket can connect after the feed has loaded, and only a new block emits the event.
  await expect(async () => {
    await api.sendRequest(creator, 'DELETE', `/users/${viewer.id}/block`);
    await api.sendRequest(creator, 'PUT', `/users/${viewer.id}/block`);
    await expect(page.getByText(EMPTY_FEED_TITLE)).toBeVisible({ timeout: 5_000 });
  }).toPass();
});

test('five reports hide a look from feeds until a moderator dismisses them', async ({
  api,
  moderator,
  openApp,
}) => {
  const look = await api.createLook(await api.createUser('lena'));
  for (const handle of ['ada', 'bea', 'cleo', 'dev']) await reportLook(api, handle, look.id);
  const reporterPage = await openApp(await api.createUser('elif'));

  await chooseSafetyOption(reporterPage, 'Report look');
  await reporterPage.getByRole('radio', { name: 'Scam link' }).tap();
  await reporterPage.getByRole('button', { name: 'Send report' }).tap();

  await expect(reporterPage.getByText(EMPTY_FEED_TITLE)).toBeVisible();
  const viewerPage = await openApp(await api.createUser('mia'));
  await expect(viewerPage.getByText(EMPTY_FEED_TITLE)).toBeVisible();
  const moderatorPage = await openApp(moderator);
  await openSafetySetting(moderatorPage, 'Moderation');
  const card = moderatorPage.getByRole('group', { name: 'Look · 5 reports' });
  await expect(card).toContainText('Auto-hidden');

  await card.getByRole('button', { name: 'Dismiss' }).tap();

  await expect(moderatorPage.getByText('Nothing to review')).toBeVisible();
  await viewerPage.getByRole('button', { name: 'Refresh' }).tap();
  await expect(viewerPage.getByText(look.caption)).toBeVisible();
});

test('a suspension shows the notice in an app that is already open', async ({
  api,
  moderator,
  openApp,
}) => {
  const creator = await api.createUser('lena');
  await reportLook(api, 'mia', (await api.createLook(creator)).id);
  const creatorPage = await openApp(creator);
  await expect(creatorPage.getByText(EMPTY_FEED_TITLE)).toBeVisible();
  const moderatorPage = await openApp(moderator);
  await openSafetySetting(moderatorPage, 'Moderation');

  await moderatorPage.getByRole('button', { name: 'Suspend user' }).tap();
  await moderatorPage.getByRole('button', { name: 'Suspend', exact: true }).tap();

  await expect(creatorPage.getByRole('heading', { name: /suspended/ })).toBeVisible();
  await expect(creatorPage.getByRole('tab', { name: 'Feed' })).toBeHidden();
});

test('a moderator can play a reported voice message', async ({ api, moderator, openApp }) => {
  const recipient = await api.createUser('mia');
  const message = await sendVoiceMessage(api, await api.createUser('lena'), recipient);
  const report = { targetType: 'message', targetId: message.id, reason: 'harassment' };
  await api.sendRequest(recipient, 'POST', '/reports', report);
  const page = await openApp(moderator);
  await openSafetySetting(page, 'Moderation');

  await page.getByRole('button', { name: 'Play voice clip' }).tap();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /^[1-9]/);
});
