import type { Locator, Route } from '@playwright/test';

import type { Message } from '../src/types/api.generated';
import type { TestUser } from './support/apiClient';
import type { ApiServer } from './support/apiServer';
import { expect, test } from './support/fixtures';
import { getReceivedText, openConversation, sendApiMessage } from './support/messages';

let mia: TestUser;
let lena: TestUser;
let firstMessage: Message;

test.beforeEach(async ({ api }) => {
  [mia, lena] = await Promise.all([api.createUser('mia'), api.createUser('lena')]);
  firstMessage = await sendApiMessage(api, lena, mia, { body: 'Message 0' });
});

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

/** Retries, because FlashList undoes a scroll that arrives during its initial layout. */
async function scrollUpTo(target: Locator) {
  const { mouse } = target.page();
  await mouse.move(300, 300);
  await expect(async () => {
    await mouse.wheel(0, -5000);
    await expect(target).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
}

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
