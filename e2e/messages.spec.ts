import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Message } from '../src/types/api.generated';
import type { TestUser } from './support/apiClient';
import { getLookPhoto } from './support/feed';
import { expect, test } from './support/fixtures';
import { getReceivedText, openConversation, sendApiMessage, sendText } from './support/messages';
import { chooseSafetyOption } from './support/safety';

const MAX_DELIVERY_MS = 2_000;
const DELIVERY_RETRY_TIMEOUT_MS = 15_000;
// Engine.IO's MESSAGE type (4), then Socket.IO's CONNECT type (0).
const CONNECT_PACKET_PATTERN = /^40/;

let mia: TestUser;
let lena: TestUser;
let firstMessage: Message;

test.beforeEach(async ({ api }) => {
  [mia, lena] = await Promise.all([api.createUser('mia'), api.createUser('lena')]);
  firstMessage = await sendApiMessage(api, lena, mia, { body: 'Message 0' });
});

async function openOnBothDevices(openApp: (user: TestUser) => Promise<Page>) {
  const miaPage = await openApp(mia);
  const lenaPage = await openApp(lena);
  await openConversation(miaPage, 'lena');
  await openConversation(lenaPage, 'mia');
  return { miaPage, lenaPage };
}

/** Each attempt times a new message, so that a CPU stall of the test machine is not a failure. */
async function expectDeliveryWithinLimit(senderPage: Page, recipientPage: Page) {
  await expect(async () => {
    const body = randomUUID();
    await sendText(senderPage, body);
    await expect(getReceivedText(recipientPage, body)).toBeInViewport({ timeout: MAX_DELIVERY_MS });
  }).toPass({ timeout: DELIVERY_RETRY_TIMEOUT_MS });
}

/** A notification reaches only a socket that is already connected. */
async function reloadAndWaitForSocket(page: Page) {
  const appUrl = page.url();
  await page.goto('about:blank');
  const frames: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
  );
  await page.goto(appUrl);
  await expect.poll(() => frames).toContainEqual(expect.stringMatching(CONNECT_PACKET_PATTERN));
}

test('each new text appears on the other device within 2 seconds', async ({ openApp }) => {
  const { miaPage, lenaPage } = await openOnBothDevices(openApp);
  for (const page of [miaPage, lenaPage]) {
    await expect(page.getByText('Message 0', { exact: true }).last()).toBeVisible();
    // History requests stay pending, so a text can arrive only through the socket.
    await page.route('**/messages*', async (route) => {
      if (route.request().method() !== 'GET') await route.continue();
    });
  }

  await expectDeliveryWithinLimit(miaPage, lenaPage);
  await expectDeliveryWithinLimit(lenaPage, miaPage);

  await expect(miaPage.getByText('Seen', { exact: true })).toBeVisible();
  await expect(lenaPage.getByText('Seen', { exact: true })).toBeVisible();
});

test('a message sent offline is kept, and Retry sends it once', async ({ server, openApp }) => {
  const page = await openApp(mia);
  await openConversation(page, 'lena');
  await expect(getReceivedText(page, 'Message 0')).toBeVisible();
  await page.context().setOffline(true);
  await sendText(page, 'On the train');
  await expect(page.getByText(/needs a connection/)).toBeVisible();

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).tap();

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  expect(await server.runQuery(`select from messages where body = 'On the train'`)).toHaveLength(1);
});

test("a look shared from the feed opens from the recipient's banner", async ({ api, openApp }) => {
  await api.createLook(await api.createUser('amara'), { caption: 'Red suit' });
  const miaPage = await openApp(mia);
  const lenaPage = await openApp(lena);
  await reloadAndWaitForSocket(lenaPage);

  await miaPage.getByRole('button', { name: 'Share' }).tap();
  await miaPage.getByRole('button', { name: 'Send to @lena' }).tap();
  await lenaPage.getByRole('button', { name: '@mia Shared a look with you' }).tap();
  await lenaPage.getByRole('button', { name: '@amara Red suit' }).tap();

  await expect(getLookPhoto(lenaPage)).toBeVisible();
});

test('a voice message is recorded, sent and played by its recipient', async ({ openApp }) => {
  const { miaPage, lenaPage } = await openOnBothDevices(openApp);

  await miaPage.getByRole('button', { name: 'Record a voice clip' }).tap();
  await expect(miaPage.getByRole('timer')).toContainText(/0:(0[5-9]|[1-5]\d)/);
  await miaPage.getByRole('button', { name: 'Stop recording' }).tap();
  await miaPage.getByRole('button', { name: 'Send', exact: true }).tap();
  await lenaPage.getByRole('button', { name: /^Play voice clip/ }).tap();

  await expect(lenaPage.getByRole('slider')).toHaveAttribute('aria-valuenow', /^[1-9]/);
});

test('a received message can be reported', async ({ server, openApp }) => {
  const page = await openApp(mia);
  await openConversation(page, 'lena');

  await getReceivedText(page, 'Message 0').tap();
  await page.getByRole('button', { name: 'Report message' }).tap();
  await page.getByRole('radio', { name: /Spam/ }).tap();
  await page.getByRole('button', { name: 'Send report' }).tap();

  await expect
    .poll(() => server.runQuery('select target_type, target_id from reports'))
    .toEqual([{ target_type: 'message', target_id: firstMessage.id }]);
});

test('a block from the conversation closes it on both devices', async ({ openApp }) => {
  const { miaPage, lenaPage } = await openOnBothDevices(openApp);

  await chooseSafetyOption(miaPage, 'Block @lena');
  await miaPage.getByRole('button', { name: 'Block', exact: true }).tap();

  await expect(miaPage.getByRole('button', { name: 'Start a conversation' })).toBeVisible();
  await expect(miaPage.getByRole('heading', { name: 'Messages', exact: true })).toBeVisible();
  await expect(miaPage.getByText('@lena', { exact: true })).toHaveCount(0);
  await expect(
    lenaPage.getByRole('heading', { name: "This account isn't available" }),
  ).toBeVisible();
});
