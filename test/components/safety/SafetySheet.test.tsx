import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addLook, addUser, looks } from '../../api/records';
import { failNextRequest, getRequests, pauseRequests } from '../../api/requests';
import { emitToRoom, isRoomJoined } from '../../api/sockets';
import { getCurrentRoute, navigateTo, renderApp, setOnline } from '../../support/renderApp';

async function pressControl(name: string, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function renderFeed() {
  const user = addUser();
  const look = addLook({ creator: addUser({ handle: 'lena' }), caption: 'By Lena' });
  addLook({ caption: 'By another creator' });
  await renderApp({ user });
  await screen.findByText('By Lena');
  return { user, look };
}

async function chooseMenuItem(name: string) {
  await pressControl('More options');
  await pressControl(name);
}

async function expectCardRemoved() {
  expect(await screen.findByText('By another creator')).toBeOnTheScreen();
  expect(screen.queryByText('By Lena', { includeHiddenElements: true })).toBeNull();
}

describe('reporting a look', () => {
  it('sends the reason and the note', async () => {
    const { look } = await renderFeed();
    await chooseMenuItem('Report look');
    await pressControl('Scam link', 'radio');
    await userEvent.paste(screen.getByLabelText('Note (optional)'), ' Fake shop ');
    looks.delete(look.id);

    await pressControl('Send report');

    await expectCardRemoved();
    expect(getRequests('POST /reports')).toMatchObject([
      { body: { targetType: 'look', targetId: look.id, reason: 'scam_link', note: 'Fake shop' } },
    ]);
  });

  it('requires a reason', async () => {
    await renderFeed();
    await chooseMenuItem('Report look');

    await pressControl('Send report');

    expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
    expect(getRequests('POST /reports')).toEqual([]);
  });

  it('names the hourly limit', async () => {
    await renderFeed();
    failNextRequest('POST /reports', { status: 429, code: 'report_limit_reached' });
    await chooseMenuItem('Report look');
    await pressControl('Spam', 'radio');

    await pressControl('Send report');

    expect(await screen.findByText(/10 reports in the past hour/)).toBeOnTheScreen();
  });

  it('keeps the note when the sheet is closed', async () => {
    await renderFeed();
    await chooseMenuItem('Report look');
    await userEvent.paste(screen.getByLabelText('Note (optional)'), 'Fake shop');

    await pressControl('Close');
    await chooseMenuItem('Report look');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Fake shop');
  });
});

describe('blocking a creator', () => {
  it('removes their cards without waiting for the feed', async () => {
    await renderFeed();
    await chooseMenuItem('Block @lena');
    pauseRequests('GET /feed');

    await pressControl('Block');

    await expectCardRemoved();
  });

  it('also reports the look when that is selected', async () => {
    const { look } = await renderFeed();
    await chooseMenuItem('Block @lena');
    await pressControl('Also report this look', 'checkbox');
    await pressControl('Nudity', 'radio');

    await pressControl('Block and report');

    await screen.findByText('Blocked @lena');
    expect(getRequests('POST /reports', 'PUT /users/{id}/block')).toMatchObject([
      { body: { targetId: look.id, reason: 'nudity' } },
      { params: { id: look.creator.id } },
    ]);
  });

  it('leaves Look detail and keeps no cached copy of the look', async () => {
    const { look } = await renderFeed();
    const route = { name: 'LookDetail', params: { lookId: look.id } } as const;
    await navigateTo(route);
    await chooseMenuItem('Block @lena');

    await pressControl('Block');
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Feed'));
    pauseRequests('GET /looks/{id}');
    await navigateTo(route);

    expect(screen.queryByText('By Lena', { includeHiddenElements: true })).toBeNull();
  });

  it('needs a connection', async () => {
    await renderFeed();
    await chooseMenuItem('Block @lena');
    await setOnline(false);

    await pressControl('Block');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });
});

it('removes the cards of a creator who blocks the viewer', async () => {
  const { user, look } = await renderFeed();
  await waitFor(() => expect(isRoomJoined(`user:${user.id}`)).toBe(true));
  looks.delete(look.id);

  emitToRoom(`user:${user.id}`, 'user:unavailable', { userId: look.creator.id });

  await expectCardRemoved();
});
