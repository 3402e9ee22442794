import { screen, waitFor } from '@testing-library/react-native';

import { addLook, addUser, looks } from '../../api/records';
import { failNextRequest, getRequests, pauseRequests } from '../../api/requests';
import { fillField, pressButton, pressControl } from '../../support/actions';
import { renderFeed } from '../../support/feed';
import { emitToUser } from '../../support/realtime';
import { getCurrentRoute, navigateTo, setOnline } from '../../support/renderApp';

async function renderTwoCards() {
  const user = addUser();
  const look = addLook({ creator: addUser({ handle: 'lena' }), caption: 'By Lena' });
  addLook({ caption: 'By another creator' });
  await renderFeed(look, user);
  return { user, look };
}

async function chooseMenuItem(name: string) {
  await pressButton('More options');
  await pressButton(name);
}

async function expectCardRemoved() {
  expect(await screen.findByText('By another creator')).toBeOnTheScreen();
  expect(screen.queryByText('By Lena', { includeHiddenElements: true })).toBeNull();
}

describe('reporting a look', () => {
  it('sends the reason and the note', async () => {
    const { look } = await renderTwoCards();
    await chooseMenuItem('Report look');
    await pressControl('radio', 'Scam link');
    await fillField('Note (optional)', ' Fake shop ');
    looks.delete(look.id);

    await pressButton('Send report');

    await expectCardRemoved();
    expect(getRequests('POST /reports')).toMatchObject([
      { body: { targetType: 'look', targetId: look.id, reason: 'scam_link', note: 'Fake shop' } },
    ]);
  });

  it('requires a reason', async () => {
    await renderTwoCards();
    await chooseMenuItem('Report look');

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
    expect(getRequests('POST /reports')).toEqual([]);
  });

  it('names the hourly limit', async () => {
    await renderTwoCards();
    failNextRequest('POST /reports', { status: 429, code: 'report_limit_reached' });
    await chooseMenuItem('Report look');
    await pressControl('radio', 'Spam');

    await pressButton('Send report');

    expect(await screen.findByText(/10 reports in the past hour/)).toBeOnTheScreen();
  });

  it('keeps the note when the sheet is closed', async () => {
    await renderTwoCards();
    await chooseMenuItem('Report look');
    await fillField('Note (optional)', 'Fake shop');

    await pressButton('Close');
    await chooseMenuItem('Report look');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Fake shop');
  });
});

describe('blocking a creator', () => {
  it('removes their cards without waiting for the feed', async () => {
    await renderTwoCards();
    await chooseMenuItem('Block @lena');
    pauseRequests('GET /feed');

    await pressButton('Block');

    await expectCardRemoved();
  });

  it('also reports the look when that is selected', async () => {
    const { look } = await renderTwoCards();
    await chooseMenuItem('Block @lena');
    await pressControl('checkbox', 'Also report this look');
    await pressControl('radio', 'Nudity');

    await pressButton('Block and report');

    await screen.findByText('Blocked @lena');
    expect(getRequests('POST /reports', 'PUT /users/{id}/block')).toMatchObject([
      { body: { targetId: look.id, reason: 'nudity' } },
      { params: { id: look.creator.id } },
    ]);
  });

  it('blocks although the report limit is reached', async () => {
    await renderTwoCards();
    await chooseMenuItem('Block @lena');
    await pressControl('checkbox', 'Also report this look');
    await pressControl('radio', 'Spam');
    failNextRequest('POST /reports', { status: 429, code: 'report_limit_reached' });

    await pressButton('Block and report');

    await screen.findByText(/your report wasn't sent/);
    expect(getRequests('PUT /users/{id}/block')).toHaveLength(1);
  });

  it('keeps no cached copy of the look that was open', async () => {
    const { look } = await renderTwoCards();
    const route = { name: 'LookDetail', params: { lookId: look.id } } as const;
    await navigateTo(route);
    await chooseMenuItem('Block @lena');

    await pressButton('Block');
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Feed'));
    pauseRequests('GET /looks/{id}');
    await navigateTo(route);

    expect(screen.queryByText('By Lena', { includeHiddenElements: true })).toBeNull();
  });

  it('needs a connection', async () => {
    await renderTwoCards();
    await chooseMenuItem('Block @lena');
    await setOnline(false);

    await pressButton('Block');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });
});

it('removes the cards of a creator who blocks the viewer', async () => {
  const { user, look } = await renderTwoCards();
  looks.delete(look.id);

  await emitToUser(user, 'user:unavailable', { userId: look.creator.id });

  await expectCardRemoved();
});
