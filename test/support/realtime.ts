import { act, waitFor } from '@testing-library/react-native';

import { getSocket } from '../../src/services/socket';
import type { ServerEvents } from '../../src/types/socketEvents';
import { emitToRoom } from '../api/sockets';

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
