import { randomUUID } from 'node:crypto';

import type { Locator, Page, Route } from '@playwright/test';

import type { Message } from '../src/types/api.generated';
import type { TestUser } from './support/apiClient';
import type { ApiServer } from './support/apiServer';
import { getLookPhoto } from './support/feed';
import { expect, test } from './support/fixtures';
import { openConversation, sendApiMessage, sendText } from './support/messages';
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

function getReceivedText(page: Page, body: string) {
  return page.getByRole('button', { name: body, exact: true });
}

/** Adds "Message 1" to "Message <messageCount>" with no socket event and no rate limit. */
function insertMessages(server: ApiServer, messageCount: number) {
  return server.runQuery(
    `insert into messages (id, conversation_id, sender_id, kind, body, created_at)
     select gen_random_uuid(), conversation_id, sender_id, 'text', 'Message ' || number,
       created_at + number * interval '1 millisecond'
     from messages, generate_series(1, $2) as number where id = $1`,
    [firstMessage.id, messageCount],
  );
}

function listUnreadMessages(server: ApiServer) {
  return server.runQuery('select body from messages where read_at is null');
}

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

/** Retries, because FlashList undoes a scroll that arrives during its initial layout. */
async function scrollUpTo(target: Locator) {
  const { mouse } = target.page();
  await mouse.move(300, 300);
  await expect(async () => {
    await mouse.wheel(0, -5000);
    await expect(target).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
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

test('more than a page of missed messages arrives once and in order', async ({
  server,
  openApp,
}) => {
  const page = await openApp(mia);
  // Tall enough for the list to render every row.
  await page.setViewportSize({ width: 390, height: 5000 });
  await openConversation(page, 'lena');
  await expect(getReceivedText(page, 'Message 0')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('status')).toHaveText('Offline');
  await insertMessages(server, 90);

  await page.context().setOffline(false);

  const listBodiesFromTop = () =>
    page
      .getByRole('button', { name: /^Message \d+$/ })
      .evaluateAll((bubbles) =>
        bubbles
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
          )
          .map((bubble) => bubble.textContent),
      );
  await expect
    .poll(listBodiesFromTop)
    .toEqual(Array.from({ length: 91 }, (_, index) => `Message ${index}`));
});

test('loading earlier messages keeps the scroll position', async ({ server, openApp }) => {
  await insertMessages(server, 60);
  const page = await openApp(mia);
  const pendingRoutes: Route[] = [];
  await page.route(/messages\?cursor=/, (route) => void pendingRoutes.push(route));
  await openConversation(page, 'lena');
  await expect(getReceivedText(page, 'Message 60')).toBeInViewport();
  await scrollUpTo(page.getByLabel('Loading earlier messages'));
  await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
  const oldestBubble = getReceivedText(page, 'Message 21');
  const expectedBox = await oldestBubble.boundingBox();

  await pendingRoutes[0].continue();

  await expect(getReceivedText(page, 'Message 20')).toBeInViewport();
  await expect.poll(() => oldestBubble.boundingBox()).toEqual(expectedBox);
});

test('the newest message stays in view when a keyboard shortens the list', async ({
  server,
  openApp,
}) => {
  await insertMessages(server, 30);
  const page = await openApp(mia);
  await openConversation(page, 'lena');
  await expect(getReceivedText(page, 'Message 30')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(getReceivedText(page, 'Message 30')).toBeInViewport({ ratio: 1 });
});

test('a conversation that is too short to scroll is marked as read', async ({
  server,
  openApp,
}) => {
  await insertMessages(server, 5);

  await openConversation(await openApp(mia), 'lena');

  await expect.poll(() => listUnreadMessages(server)).toEqual([]);
});

test('a message below the visible ones stays unread until it is shown', async ({
  api,
  server,
  openApp,
}) => {
  await insertMessages(server, 35);
  const page = await openApp(mia);
  await openConversation(page, 'lena');
  await expect.poll(() => listUnreadMessages(server)).toEqual([]);
  await scrollUpTo(getReceivedText(page, 'Message 0'));

  await sendApiMessage(api, lena, mia, { body: 'One more thing' });
  const newMessagesButton = page.getByRole('button', { name: 'New messages' });
  await expect(newMessagesButton).toBeVisible();
  expect(await listUnreadMessages(server)).toEqual([{ body: 'One more thing' }]);
  await newMessagesButton.tap();

  await expect(getReceivedText(page, 'One more thing')).toBeInViewport();
  await expect.poll(() => listUnreadMessages(server)).toEqual([]);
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
