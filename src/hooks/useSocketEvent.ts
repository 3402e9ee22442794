import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';

import { getSocket } from '../services/socket';
import type { ServerEvents } from '../types/socketEvents';

type SocketEvents = ServerEvents & { connect: () => void };

/** Calls `onEvent` for each `eventName` while the component is mounted. */
export function useSocketEvent<Name extends keyof SocketEvents>(
  eventName: Name,
  onEvent: (...payload: Parameters<SocketEvents[Name]>) => void,
): void {
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    // Socket.IO's listener type does not resolve for a generic event name.
    const socket: Socket = getSocket();
    const listener: typeof onEvent = (...payload) => handleEvent(...payload);
    socket.on<string>(eventName, listener);
    return () => void socket.off<string>(eventName, listener);
  }, [eventName]);
}
