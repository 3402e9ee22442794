import { act, screen, waitFor } from '@testing-library/react-native';

import { getSocket } from '../../src/services/socket';
import { subscribeToRoom } from '../../src/services/socketRooms';
import { getSession, startSession } from '../../src/stores/sessionStore';
import { addLook, addSession, addUser, userIdsByToken } from '../api/records';
import { failRequests } from '../api/requests';
import { disconnectUser, isRoomJoined } from '../api/sockets';
import { EMPTY_FEED_TITLE } from '../support/feed';
import { waitForIdleNetwork } from '../support/realtime';
import { getCurrentRoute, renderApp } from '../support/renderApp';

async function renderConnectedApp() {
  const user = addUser();
  await renderApp({ user });
  await screen.findByText(EMPTY_FEED_TITLE);
  await waitForIdleNetwork();
  return user;
}

it('signs out with an explanation when the session is revoked', async () => {
  const user = await renderConnectedApp();
  userIdsByToken.clear();

  disconnectUser(user.id);

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Welcome'));
  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});

it('reconnects after a handshake that was refused during an outage', async () => {
  const user = await renderConnectedApp();
  const onConnectError = jest.fn();
  getSocket().once('connect_error', onConnectError);
  failRequests('GET /me');
  userIdsByToken.clear();
  disconnectUser(user.id);
  await waitFor(() => expect(onConnectError).toHaveBeenCalled());

  userIdsByToken.set(getSession()!.token, user.id);

  await waitFor(() => expect(getSocket().connected).toBe(true));
});

it('reconnects with a changed token', async () => {
  const user = await renderConnectedApp();
  const onConnect = jest.fn();
  getSocket().once('connect', onConnect);
  userIdsByToken.clear();

  await act(() => startSession(addSession(user)));

  await waitFor(() => expect(onConnect).toHaveBeenCalled());
});

it('leaves a room only with its last subscriber', async () => {
  await renderConnectedApp();
  const unsubscribeFirst = subscribeToRoom('look', 'shared', jest.fn());
  const unsubscribeSecond = subscribeToRoom('look', 'shared', jest.fn());

  unsubscribeFirst();
  // Events are handled in order, so this acknowledgement would follow a leave.
  await new Promise<void>((resolve) => subscribeToRoom('look', 'other', resolve));
  expect(isRoomJoined('look:shared')).toBe(true);

  unsubscribeSecond();
  await waitFor(() => expect(isRoomJoined('look:shared')).toBe(false));
});

it('refreshes the feed after a reconnection', async () => {
  const user = await renderConnectedApp();
  const look = addLook();

  disconnectUser(user.id);

  expect(await screen.findByText(look.caption)).toBeOnTheScreen();
});
