import { openSettings, submitCredentials } from './support/accounts';
import { getButton, getField, getHeading, openTab, tapButton } from './support/controls';
import { EMPTY_FEED_TITLE, getCaptionButton, getVoteButton } from './support/feed';
import { expect, test } from './support/fixtures';
import { openConversation, sendApiMessage } from './support/messages';

test("signing in as someone else shows none of the first user's cards, drafts, messages or queued actions", async ({
  api,
  server,
  openApp,
}) => {
  const [mia, lena, theo] = await Promise.all([
    api.createUser('mia'),
    api.createUser('lena'),
    api.createUser('theo'),
  ]);
  // Lena's own look can reach her feed only from Mia's cached cards.
  await api.createLook(lena, { caption: 'Cached for Mia' });
  await api.createLook(theo, { caption: 'Trench weather' });
  await sendApiMessage(api, theo, mia, { body: 'Only for Mia' });
  const page = await openApp(mia);

  await test.step('Mia leaves drafts and a queued vote', async () => {
    await openConversation(page, 'theo');
    await getField(page, 'Write a message').fill('Message draft');
    await tapButton(page, 'Back');
    await openTab(page, 'Create');
    await getField(page, 'Caption').fill('Look draft');
    await tapButton(page, 'Close');
    await openTab(page, 'Feed');
    await expect(getCaptionButton(page)).toContainText('Trench weather');
    await getButton(page, /^Comments/).tap();
    await getField(page, 'Write a comment').fill('Comment draft');
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
    await page.route('**/vote', (route) => route.abort());
    await getVoteButton(page, 'THING').tap();
  });

  await test.step('Mia signs out and Lena signs in', async () => {
    await openSettings(page);
    await tapButton(page, 'Sign out');
    await expect(page.getByRole('dialog')).toContainText(
      /Unsent votes.*draft look.*Unsent comments/s,
    );
    await tapButton(page, 'Sign out anyway');
    await expect(getHeading(page, 'Is it a thing')).toBeVisible();
    await page.unrouteAll();
    await submitCredentials(page, 'Sign in', lena.email);
  });

  await test.step('Lena has no messages or drafts', async () => {
    await openTab(page, 'Messages');
    await expect(getHeading(page, 'No messages yet')).toBeVisible();
    await openTab(page, 'Create');
    await expect(getField(page, 'Caption')).toHaveValue('');
    await tapButton(page, 'Close');
    await openTab(page, 'Feed');
    await getButton(page, /^Comments/).tap();
    await expect(getField(page, 'Write a comment')).toHaveValue('');
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
  });

  await test.step('Lena has only her own cards and votes', async () => {
    await expect(getCaptionButton(page)).toContainText('Trench weather');
    expect(await server.runQuery('select 1 from votes')).toEqual([]);
    await getVoteButton(page, 'NOTHING').tap();
    await expect(getHeading(page, EMPTY_FEED_TITLE)).toBeVisible();
  });

  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(mia.id);
});
