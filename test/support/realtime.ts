import { act, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../src/services/queryClient';
import { getSocket } from '../../src/services/socket';
import type { ServerEvents } from '../../src/types/socketEvents';
import { emitToRoom, isRoomJoined, type Room } from '../api/sockets';

/** Emits an event to the user's room, and resolves once the app has handled it. */
export async function emitToUser<Name extends keyof ServerEvents>(
  user: { id: string },
  eventName: Name,
  payload: Parameters<ServerEvents[Name]>[0],
) {
  await waitFor(() => expect(getSocket().connected).toBe(true));
  await act(async () => {
    const arrival = new Promise((resolve) =>
      getSocket().once<keyof ServerEvents>(eventName, resolve),
    );
    emitToRoom(`user:${user.id}`, eventName, payload);
    await arrival;
  });
}

export async function waitForRoomJoin(room: Room) {
  await waitFor(() => expect(isRoomJoined(room)).toBe(true));
}

/** Waits for the socket, whose connection starts refetches, and for every query and mutation. */
export async function waitForIdleNetwork() {
  await waitFor(() => expect(getSocket().connected).toBe(true));
  await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
}
