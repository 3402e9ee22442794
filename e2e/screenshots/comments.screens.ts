import { captureScreen } from '../support/captureScreen';
import {
  holdMicrophone,
  openComments,
  postComment,
  sendComment,
  waitForClipPreview,
} from '../support/comments';
import { getCaptionButton } from '../support/feed';
import { expect, test } from '../support/fixtures';

test('comments, recording and sending', async ({ api, openApp }) => {
  test.slow();
  const page = await openApp(await api.logInDemoUser('mia'));
  await openComments(page);
  await page
    .getByRole('button', { name: /^Play voice clip/ })
    .first()
    .tap();
  await expect(page.getByRole('slider').first()).not.toHaveAttribute('aria-valuenow', '0');
  await captureScreen(page, 'comments-list');

  const touch = await holdMicrophone(page);
  await expect(page.getByRole('timer')).toContainText(/0:0[4-9]/);
  await captureScreen(page, 'comments-recording');
  await touch.release();
  await waitForClipPreview(page);
  await captureScreen(page, 'comments-preview');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send', exact: true }).tap();
  await expect(page.getByText(/needs a connection/)).toBeVisible();
  await captureScreen(page, 'comments-offline');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).tap();

  await expect(page.getByText('Sending…')).toBeHidden();
  await page.getByRole('button', { name: "Options for @mia_fit's comment" }).first().tap();
  await page.getByRole('button', { name: 'Delete comment' }).tap();
  await expect(page.getByText('Delete this comment?')).toBeVisible();
  await captureScreen(page, 'comments-delete');
});

test('comments on Look detail', async ({ api, openApp }) => {
  const page = await openApp(await api.logInDemoUser('mia'));
  await getCaptionButton(page).tap();
  await expect(page.getByRole('heading', { name: /^\d+ comments$/ })).toBeAttached();
  await captureScreen(page, 'comments-detail-top');

  await sendComment(page, 'Ordered it. Thank you!');
  await expect(page.getByRole('article').nth(2)).toBeInViewport();
  await captureScreen(page, 'comments-detail-sent');

  await page
    .getByRole('button', { name: /^Reply to @(?!mia_fit)/ })
    .first()
    .tap();
  await page.keyboard.type(
    'Good to know. Did you have the sleeves taken up, or do they come like that?',
  );
  await captureScreen(page, 'comments-detail-reply');
});

test.describe('without demo data', () => {
  test.use({ hasDemoData: false, permissions: [] });

  test('empty, microphone denied and longest text', async ({ api, openApp }) => {
    const creator = await api.createUser('w'.repeat(20));
    const look = await api.createLook(creator);
    const page = await openApp(await api.createUser('mia'));
    await openComments(page);
    await page.getByRole('button', { name: 'Record a voice clip' }).tap();
    await expect(page.getByText('Microphone is off')).toBeVisible();
    await captureScreen(page, 'comments-microphone-denied');

    await postComment(api, creator, look.id, 'W'.repeat(500));
    await page.getByRole('button', { name: /^Reply to/ }).tap();
    await page.getByRole('textbox').fill('Too much to say. '.repeat(30));
    await captureScreen(page, 'comments-too-long');
  });

  test('loading and error', async ({ api, openApp }) => {
    await api.createLook(await api.createUser('lena'));
    const page = await openApp(await api.createUser('mia'));
    await page.route('**/comments', () => {});
    await openComments(page);
    await page.getByRole('textbox').hover();
    await captureScreen(page, 'comments-loading');

    await page.route('**/comments', (route) => route.abort());
    await page.reload();
    await openComments(page);
    await expect(page.getByText('No connection')).toBeVisible();
    await captureScreen(page, 'comments-error');
  });
});
