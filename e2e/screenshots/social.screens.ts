import { captureScreen } from '../support/captureScreen';
import { captureStates } from '../support/captureStates';
import { getButton, openTab } from '../support/controls';
import { getCaptionButton, getLookPhoto } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { createCollection, openCollections } from '../support/collections';
import { startTouch } from '../support/touch';

test('profiles, collections and leaderboard', async ({ api, openApp }) => {
  const page = await openApp(await api.logInDemoUser('mia'));
  await getButton(page, 'Save look').tap();
  await page.getByRole('checkbox', { name: 'Holiday' }).tap();
  await captureScreen(page, 'collections-picker');
  await createCollection(page, 'work');
  await page.getByText('You already have a collection').waitFor();
  await captureScreen(page, 'collections-name-taken');

  await page.reload();
  await getCaptionButton(page).tap();
  await getButton(page, /ollow @/).waitFor();
  await captureScreen(page, 'people-look-detail');
  await getButton(page, 'Back').tap();

  await getButton(page, 'Search people').tap();
  await page.getByText('Top creators').waitFor();
  await captureScreen(page, 'people-suggestions');
  await page.getByRole('searchbox').fill('zzz');
  await page.getByText('No one found').waitFor();
  await captureScreen(page, 'people-no-matches');
  await page.getByRole('searchbox').fill('@Lena ');
  await getButton(page, /Lena Marsh/).tap();
  await getLookPhoto(page).first().waitFor();
  await captureScreen(page, 'profile-other');
  await getButton(page, /Followers/).tap();
  await getButton(page, /Amara Okafor/).waitFor();
  await captureScreen(page, 'people-followers');

  await page.reload();
  await openTab(page, 'Leaderboard');
  await getButton(page, /You/).waitFor();
  await captureScreen(page, 'leaderboard-weekly');

  await openTab(page, 'Profile');
  await getLookPhoto(page).first().waitFor();
  await captureScreen(page, 'profile-own');
  await openTab(page, 'Collections');
  await captureScreen(page, 'collections-grid');
  await getButton(page, /^Holiday/).tap();
  await getLookPhoto(page).first().waitFor();
  await captureScreen(page, 'collections-looks');
  await getButton(page, 'Collection options').tap();
  await captureScreen(page, 'collections-menu');
  await getButton(page, 'Delete collection').tap();
  await captureScreen(page, 'collections-delete');
});

test.describe('without demo data', () => {
  test.use({ hasDemoData: false });

  test('empty, loading and failed states', async ({ api, openApp }) => {
    const page = await openApp(await api.createUser('mia_fit'));

    const leaderboardTab = page.getByRole('tab', { name: 'Leaderboard' });
    await captureStates(
      leaderboardTab,
      'leaderboard',
      '**/leaderboard?*',
      'No votes yet this week',
    );
    const profileTab = page.getByRole('tab', { name: 'Profile' });
    await captureStates(profileTab, 'profile-own', '**/users/*/looks', 'No looks yet');

    await openTab(page, 'Collections');
    await captureScreen(page, 'collections-grid-empty');
    await captureStates(
      getButton(page, /^Saved/),
      'collections-looks',
      '**/collections/*/looks',
      'Nothing saved here yet',
    );
    await getButton(page, 'Back').tap();
    await getButton(page, /^My THINGs/).tap();
    await page.getByText('No THINGs yet').waitFor();
    await captureScreen(page, 'collections-things-empty');
    await getButton(page, 'Back').tap();

    await captureStates(
      getButton(page, /Followers/),
      'people-followers',
      '**/followers',
      'No followers yet',
    );
    await api.createUser('lena_edit');
    await getButton(page, 'Find people').tap();
    await page.getByRole('searchbox').fill('lena');
    await captureStates(
      getButton(page, /^@lena_edit/),
      'profile-other',
      '**/users/**',
      'Looks show here',
    );
  });

  test('ties, long text, hidden looks and blocks', async ({ api, server, openApp }) => {
    const viewer = await api.createUser('wwwwwwwwwwwwwwwwwwww', {
      displayName: 'Wilhelmina Montgomery-Featherstonehaugh!',
      bio: 'Vintage tailoring, loud prints and shoes that have seen things. '
        .repeat(3)
        .slice(0, 160),
    });
    const rival = await api.createUser('lena_edit');
    const [ownLook, reviewedLook, removedLook] = [
      await api.createLook(viewer),
      await api.createLook(viewer),
      await api.createLook(viewer),
    ];
    const rivalLook = await api.createLook(rival);
    await api.sendRequest(rival, 'POST', `/looks/${ownLook.id}/vote`, { value: 'thing' });
    await api.sendRequest(viewer, 'POST', `/looks/${rivalLook.id}/vote`, { value: 'thing' });
    await api.createLook(rival);
    for (let index = 1; index <= 6; index++) {
      const name = `Wedding guest outfits for next summer, ${index}`;
      await api.sendRequest(viewer, 'POST', '/collections', { name });
    }
    await server.runCli('run-job', 'recompute-scores');
    const hideStatement = "update looks set status = 'hidden', hidden_reason = $2 where id = $1";
    await server.runQuery(hideStatement, [reviewedLook.id, 'under_review']);
    await server.runQuery(hideStatement, [removedLook.id, 'removed']);
    await server.runQuery(`
      update looks set thing_count = 98765;
      update users set follower_count = 654321, following_count = 9876;
      update score_snapshots set score = 98765;
      update score_snapshots set rank = 12345, position = 12345 where period = 'alltime'`);

    const page = await openApp(viewer);
    await getButton(page, 'Save look').tap();
    await page.getByRole('checkbox', { name: 'Saved' }).tap();
    await captureScreen(page, 'collections-picker-long');
    const touch = await startTouch(page.getByRole('checkbox').nth(3));
    await touch.moveBy({ y: -190 });
    await touch.release();
    await expect(page.getByRole('checkbox').last()).toBeInViewport();
    await captureScreen(page, 'collections-picker-scrolled');
    await getButton(page, 'Save').tap();
    await openCollections(page);
    await captureScreen(page, 'collections-grid-long');
    await openTab(page, 'Looks');
    await captureScreen(page, 'profile-long');
    await openTab(page, 'Leaderboard');
    await getButton(page, /You/).waitFor();
    await captureScreen(page, 'leaderboard-tie');

    await getButton(page, /^@lena_edit/).tap();
    await api.sendRequest(rival, 'PUT', `/users/${viewer.id}/block`);
    await page.getByText("This account isn't available").waitFor();
    await captureScreen(page, 'profile-unavailable');

    await api.sendRequest(viewer, 'PUT', `/users/${rival.id}/block`);
    await getButton(page, 'Back').tap();
    await openTab(page, 'Profile');
    await getButton(page, 'Settings').tap();
    await getButton(page, /^Blocked users/).tap();
    await getButton(page, /^@lena_edit/).tap();
    await page.getByText('You blocked this account').waitFor();
    await captureScreen(page, 'profile-blocked');
  });
});
