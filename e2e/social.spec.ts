import { getButton, openTab } from './support/controls';
import { getLookPhoto, getVoteButton } from './support/feed';
import { expect, test } from './support/fixtures';
import { createCollection, openCollections } from './support/collections';

const IS_WEEK_ENDING_QUERY = `
  select date_trunc('week', now(), 'UTC') <> date_trunc('week', now() + interval '90 seconds', 'UTC')
    as is_ending`;

test('a collection no longer lists a look that its creator deleted', async ({ api, openApp }) => {
  const creator = await api.createUser('lena');
  const look = await api.createLook(creator);
  const page = await openApp(await api.createUser('mia'));
  await openCollections(page);
  await createCollection(page, 'Summer');
  await openTab(page, 'Feed');
  await getButton(page, 'Save look').tap();
  await page.getByRole('checkbox', { name: 'Summer' }).tap();
  await getButton(page, 'Save').tap();
  await openTab(page, 'Profile');
  await getButton(page, 'Summer 1 look').tap();
  await expect(getLookPhoto(page)).toBeVisible();

  await api.sendRequest(creator, 'DELETE', `/looks/${look.id}`);

  await page.reload();
  await openCollections(page);
  await getButton(page, /^Summer/).tap();
  await expect(page.getByText('Nothing saved here yet')).toBeVisible();
});

test('ten THINGs this week put the creator on the Weekly board with a score of 10', async ({
  api,
  server,
  openApp,
}) => {
  // The Weekly board resets on Monday at 00:00 UTC, so a run just before it waits for the reset.
  test.slow();
  await expect
    .poll(() => server.runQuery(IS_WEEK_ENDING_QUERY), { timeout: 120_000 })
    .toEqual([{ is_ending: false }]);
  const look = await api.createLook(await api.createUser('lena'));
  for (let voterIndex = 0; voterIndex < 10; voterIndex++) {
    const voter = await api.createUser(`voter_${voterIndex}`);
    await api.sendRequest(voter, 'POST', `/looks/${look.id}/vote`, { value: 'thing' });
  }

  await server.runCli('run-job', 'recompute-scores');

  const page = await openApp(await api.createUser('mia'));
  await openTab(page, 'Leaderboard');
  await expect(getButton(page, '@lena 1 10 THINGs')).toBeVisible();
});

test('following a suggested creator fills the Following feed', async ({ api, openApp }) => {
  await api.createLook(await api.createUser('lena'));
  const page = await openApp(await api.createUser('mia'));
  await openTab(page, 'Following');
  await getButton(page, 'Find creators').tap();

  await getButton(page, 'Follow @lena').tap();
  await getButton(page, 'Back').tap();

  await expect(getLookPhoto(page)).toBeVisible();
  await openTab(page, 'Profile');
  await expect(getButton(page, '1 Following')).toBeVisible();
});

test('a profile grid loads its next page on scrolling', async ({ api, server, openApp }) => {
  const creator = await api.createUser('lena');
  await api.createLook(creator, { caption: 'Oldest look' });
  await server.runQuery("update looks set created_at = now() - interval '2 days'");
  await Promise.all(Array.from({ length: 20 }, () => api.createLook(creator)));
  const page = await openApp(creator);
  await openTab(page, 'Profile');
  await getLookPhoto(page).first().hover();

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 2000);
      return getButton(page, /Oldest look/).isVisible();
    })
    .toBe(true);
});

test('offline votes, saves, follows and their reversals replay in order around a refusal', async ({
  api,
  server,
  openApp,
}) => {
  const lena = await api.createUser('lena');
  const noor = await api.createUser('noor');
  const viewer = await api.createUser('mia');
  await api.createLook(noor);
  const look = await api.createLook(lena);
  await api.sendRequest(viewer, 'POST', '/collections', { name: 'Summer' });
  const page = await openApp(viewer);
  await getLookPhoto(page).waitFor();
  await getButton(page, 'Search people').tap();
  await getButton(page, 'Follow @lena').waitFor();
  await page.context().setOffline(true);
  await api.sendRequest(noor, 'PUT', `/users/${viewer.id}/block`);

  for (const name of ['Follow @lena', 'Unfollow @lena', 'Follow @noor', 'Follow @lena', 'Back']) {
    await getButton(page, name).tap();
  }
  await getButton(page, 'Save look').tap();
  await getButton(page, 'Save').tap();
  await getVoteButton(page, 'THING').tap();
  await getButton(page, /^Undo\./).tap();
  await getButton(page, /^Saved\./).tap();
  await page.getByRole('checkbox', { name: 'Saved 1 look' }).tap();
  await page.getByRole('checkbox', { name: 'Summer' }).tap();
  await getButton(page, 'Save').tap();
  await getVoteButton(page, 'NOTHING').tap();
  await page.context().setOffline(false);

  await expect(page.getByText("A follow didn't go through")).toBeVisible();
  await expect
    .poll(() => server.runQuery('select look_id, value from votes'))
    .toEqual([{ look_id: look.id, value: 'nothing' }]);
  expect(await server.runQuery('select followee_id from follows')).toEqual([
    { followee_id: lena.id },
  ]);
  expect(
    await server.runQuery(
      'select name from collection_items join collections on id = collection_id',
    ),
  ).toEqual([{ name: 'Summer' }]);
});
