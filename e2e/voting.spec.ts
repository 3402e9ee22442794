import type { Look, Profile } from '../src/types/api.generated';
import { EMPTY_FEED_TITLE, getCaptionButton, getLookPhoto, getVoteButton } from './support/feed';
import { expect, test } from './support/fixtures';
import { swipeCard } from './support/touch';

const VOTES_IN_ORDER_QUERY = `
  select looks.caption, votes.value
  from votes join looks on looks.id = votes.look_id
  order by votes.created_at`;

test('a right swipe adds a THING to the look and its creator, and removes the card', async ({
  api,
  openApp,
}) => {
  const creator = await api.createUser('lena');
  const look = await api.createLook(creator);
  const page = await openApp(await api.createUser('mia'));

  await swipeCard(getLookPhoto(page), 'right');

  await expect
    .poll(() => api.sendRequest<Look>(creator, 'GET', `/looks/${look.id}`))
    .toMatchObject({ thingCount: 1, nothingCount: 0 });
  const profile = await api.sendRequest<Profile>(creator, 'GET', `/users/${creator.id}`);
  expect(profile.thingScore).toBe(1);
  await page.reload();
  await expect(page.getByText(EMPTY_FEED_TITLE)).toBeVisible();
});

test('a left swipe on Look detail changes a THING vote to NOTHING', async ({ api, openApp }) => {
  const creator = await api.createUser('lena');
  const look = await api.createLook(creator);
  const getLook = () => api.sendRequest<Look>(creator, 'GET', `/looks/${look.id}`);
  const page = await openApp(await api.createUser('mia'));
  await getCaptionButton(page).tap();
  await page.getByRole('button', { name: 'THING, 0 votes', exact: true }).tap();
  await expect.poll(getLook).toMatchObject({ thingCount: 1, nothingCount: 0 });

  await swipeCard(getLookPhoto(page), 'left');

  await expect(getVoteButton(page, 'NOTHING')).toHaveText('NOTHING 1');
  await expect(getVoteButton(page, 'THING')).toHaveText('THING 0');
  await expect.poll(getLook).toMatchObject({ thingCount: 0, nothingCount: 1 });
});

test('three votes cast offline reach the server in order after reconnecting', async ({
  api,
  server,
  openApp,
}) => {
  const creator = await api.createUser('lena');
  const expectedVotes = [
    { caption: 'Newest', value: 'thing' },
    { caption: 'Middle', value: 'nothing' },
    { caption: 'Oldest', value: 'thing' },
  ];
  for (const { caption } of [...expectedVotes].reverse())
    await api.createLook(creator, { caption });
  const page = await openApp(await api.createUser('mia'));
  await getLookPhoto(page).waitFor();
  await page.context().setOffline(true);

  for (const { caption, value } of expectedVotes) {
    await expect(getCaptionButton(page)).toContainText(caption);
    await swipeCard(getLookPhoto(page), value === 'thing' ? 'right' : 'left');
  }
  await expect(page.getByText(/3 votes will send/)).toBeVisible();
  expect(await server.runQuery(VOTES_IN_ORDER_QUERY)).toEqual([]);
  await page.context().setOffline(false);

  await expect.poll(() => server.runQuery(VOTES_IN_ORDER_QUERY)).toEqual(expectedVotes);
});

test('fast swipes each vote on the card that was on top', async ({ api, server, openApp }) => {
  const creator = await api.createUser('lena');
  const expectedVotes = Array.from({ length: 8 }, (_, index) => ({
    caption: `Look ${index}`,
    value: index % 3 ? 'thing' : 'nothing',
  }));
  for (const { caption } of [...expectedVotes].reverse())
    await api.createLook(creator, { caption });
  const page = await openApp(await api.createUser('mia'));
  await getLookPhoto(page).waitFor();

  // The centre of the page lies on the top card, so no swipe waits for a card to be ready.
  for (const { value } of expectedVotes) {
    await swipeCard(page.locator('body'), value === 'thing' ? 'right' : 'left');
  }

  await expect.poll(() => server.runQuery(VOTES_IN_ORDER_QUERY)).toEqual(expectedVotes);
});

test('the next card grows to full size after a vote by button', async ({ api, openApp }) => {
  const creator = await api.createUser('lena');
  const voteCount = 4;
  for (let index = 0; index <= voteCount; index++) await api.createLook(creator);
  const page = await openApp(await api.createUser('mia'));
  const getCardScale = () =>
    getLookPhoto(page).evaluate((photo) => photo.getBoundingClientRect().width / photo.clientWidth);

  for (let index = 0; index < voteCount; index++) {
    await getVoteButton(page, 'THING').tap();

    await expect.poll(getCardScale).toBeCloseTo(1, 3);
  }
});

test('with Reduce Motion a voted card fades without moving', async ({ api, openApp }) => {
  await api.createLook(await api.createUser('lena'));
  const page = await openApp(await api.createUser('mia'));
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  const initialBox = await getLookPhoto(page).boundingBox();

  await getVoteButton(page, 'THING').tap();

  const votedPhoto = page.getByLabel(/^Look by/);
  await expect
    .poll(() =>
      votedPhoto.evaluate((element) => element.checkVisibility({ opacityProperty: true })),
    )
    .toBe(false);
  expect(await votedPhoto.boundingBox()).toEqual(initialBox);
});
