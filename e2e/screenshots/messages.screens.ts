import { captureScreen } from '../support/captureScreen';
import { captureStates } from '../support/captureStates';
import { openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openConversation, sendApiMessage, sendText } from '../support/messages';

const MESSAGES_URL = /\/messages\?/;

test('messages', async ({ api, openApp }) => {
  const mia = await api.logInDemoUser('mia');
  const page = await openApp(mia);
  const backButton = page.getByRole('button', { name: 'Back', exact: true });

  await openTab(page, 'Messages');
  await expect(page.getByText('Shared a look')).toBeVisible();
  await captureScreen(page, 'messages-inbox');

  await page.getByRole('button', { name: 'Comments and replies' }).tap();
  await expect(page.getByRole('button', { name: /^@/ }).first()).toBeVisible();
  await captureScreen(page, 'messages-comments');
  await backButton.tap();

  await page.getByRole('button', { name: 'New message' }).tap();
  await expect(page.getByText('Top creators')).toBeVisible();
  await captureScreen(page, 'messages-new');
  await backButton.tap();

  await page.route(MESSAGES_URL, () => {});
  await openConversation(page, 'lena_edit');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'messages-conversation-loading');
  await page.unroute(MESSAGES_URL);
  await expect(page.getByText('Seen', { exact: true })).toBeInViewport();
  await captureScreen(page, 'messages-conversation');

  await page.context().setOffline(true);
  await sendText(page, 'Borrow my clutch too');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'messages-conversation-failed');
  await page.context().setOffline(false);
  await backButton.tap();
  await page.getByRole('button', { name: 'Unsent message' }).waitFor();
  await captureScreen(page, 'messages-inbox-unsent');

  await page.getByRole('tab', { name: 'Feed' }).tap();
  await page.getByRole('button', { name: 'Share' }).tap();
  await page.getByRole('button', { name: 'Send to @lena_edit' }).tap();
  await expect(page.getByRole('status', { name: 'Sent to @lena_edit' })).toBeVisible();
  await captureScreen(page, 'messages-share');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
  await expect(page.getByText('Share this look')).toBeHidden();

  await sendApiMessage(api, await api.logInDemoUser('lena'), mia, { body: 'Ordered the suit!' });
  await expect(page.getByRole('button', { name: 'Ordered the suit!' })).toBeInViewport({
    ratio: 1,
  });
  await captureScreen(page, 'messages-banner');
});

test.describe('without demo data', () => {
  test.use({ hasDemoData: false });

  test('message states', async ({ api, openApp }) => {
    const mia = await api.createUser('mia');
    const handle = 'wilhelmina_wardrobes';
    const sender = await api.createUser(handle, {
      displayName: 'Wilhelmina Montgomery-Featherstonehaughs',
    });
    const page = await openApp(mia);
    const backButton = page.getByRole('button', { name: 'Back', exact: true });

    const messagesTab = page.getByRole('tab', { name: 'Messages' });
    await captureStates(messagesTab, 'messages-inbox', '**/conversations', 'No messages yet');

    await page.getByRole('button', { name: 'Comments and replies' }).tap();
    await expect(page.getByText('No comments yet')).toBeVisible();
    await captureScreen(page, 'messages-comments-empty');
    await backButton.tap();

    await page.getByRole('button', { name: 'New message' }).tap();
    await page.getByLabel('Search people').last().fill(handle);
    await page.getByRole('button', { name: handle }).tap();
    await expect(page.getByText('Say hello')).toBeVisible();
    await captureScreen(page, 'messages-conversation-empty');

    const look = await api.createLook(sender);
    await sendApiMessage(api, sender, mia, { kind: 'look', lookId: look.id });
    await api.sendRequest(sender, 'DELETE', `/looks/${look.id}`);
    await sendApiMessage(api, sender, mia, { body: `https://shop.example/${'trench'.repeat(12)}` });
    await sendApiMessage(api, mia, sender, { body: 'Oh' });
    await page.reload();
    await openConversation(page, handle);
    await expect(page.getByText('This look is no longer available')).toBeVisible();
    await captureScreen(page, 'messages-conversation-long-text');

    await page.getByRole('button', { name: 'shop.example' }).tap();
    await expect(page.getByRole('button', { name: 'Block' })).toBeInViewport({ ratio: 1 });
    await captureScreen(page, 'messages-menu');

    await api.sendRequest(sender, 'PUT', `/users/${mia.id}/block`);
    await expect(page.getByRole('button', { name: 'Go back' })).toBeVisible();
    await expect(page.getByText('Report message')).toBeHidden();
    await captureScreen(page, 'messages-conversation-blocked');

    await api.sendRequest(sender, 'DELETE', `/users/${mia.id}/block`);
    await api.sendRequest(sender, 'DELETE', '/me');
    await page.reload();
    await openConversation(page, 'deleted user');
    await expect(page.getByText('Oh', { exact: true })).toBeVisible();
    await captureScreen(page, 'messages-conversation-deleted-user');
  });
});
