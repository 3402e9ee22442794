import { useEffect, useEffectEvent } from 'react';

import { subscribeToRoom } from '../services/socketRooms';
import type { RoomKind } from '../types/socketEvents';

/**
 * Keeps the socket in a look's or a conversation's room while the component is mounted. `onJoin`
 * is called when the server has answered a join, also after each reconnection: the caller then
 * refetches whatever was emitted before it.
 */
export function useSocketRoom(kind: RoomKind, id: string, onJoin: () => void): void {
  const handleJoin = useEffectEvent(onJoin);

  useEffect(() => subscribeToRoom(kind, id, () => handleJoin()), [kind, id]);
}
