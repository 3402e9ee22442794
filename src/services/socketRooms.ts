import type { RoomKind } from '../types/socketEvents';
import { getSocket } from './socket';

// A screen and a sheet can be in the same room, which is left only with its last subscriber.
const subscribedIds: string[] = [];

/** Joins a room now and after each reconnection, until the returned function is called. */
export function subscribeToRoom(kind: RoomKind, id: string, onJoin: () => void): () => void {
  const socket = getSocket();
  const payload = { [`${kind}Id`]: id };
  const joinRoom = () => socket.emit(`${kind}:join`, payload, onJoin);

  subscribedIds.push(id);
  socket.on('connect', joinRoom);
  if (socket.connected) joinRoom();

  return () => {
    socket.off('connect', joinRoom);
    subscribedIds.splice(subscribedIds.indexOf(id), 1);
    if (socket.connected && !subscribedIds.includes(id)) socket.emit(`${kind}:leave`, payload);
  };
}
