import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';

import type { ClientEvents, ServerEvents } from '../types/socketEvents';
import { getAppServices } from './appServices';

const INITIAL_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;

const socketsByApiUrl: Record<string, Socket<ServerEvents, ClientEvents>> = {};

/** The shared socket. Listeners can be added before it connects, and outlive reconnections. */
export function getSocket() {
  const { apiUrl } = getAppServices();
  socketsByApiUrl[apiUrl] ??= io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    // The built-in reconnection stops after a refused handshake, which a database outage causes too.
    reconnection: false,
  });
  return socketsByApiUrl[apiUrl];
}

/** Exponential backoff with jitter, so that clients do not return all at once after an outage. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random());
}

/**
 * Keeps the socket connected with `token` until the returned function is called. `onRejected` is
 * called when the server closes the connection or refuses the handshake.
 */
export function connectSocket(token: string, onRejected: () => void): () => void {
  const socket = getSocket();
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(reconnect, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function reconnect(): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = undefined;
    socket.connect();
  }

  function handleAvailabilityChange(isAvailable: boolean): void {
    if (isAvailable && reconnectTimer) reconnect();
  }

  function handleConnect(): void {
    // NetInfo misses a short outage, so a reconnection refreshes what a return to the app does.
    if (failureCount > 0) focusManager.onFocus();
    failureCount = 0;
  }

  function handleDisconnect(reason: Socket.DisconnectReason): void {
    if (reason === 'io server disconnect') onRejected();
    scheduleReconnect();
  }

  function handleConnectError(error: Error): void {
    // Only an error from the server's handshake middleware carries data.
    if ('data' in error) onRejected();
    scheduleReconnect();
  }

  const unsubscribeFunctions = [onlineManager, focusManager].map((manager) =>
    manager.subscribe(handleAvailabilityChange),
  );
  socket.on('connect', handleConnect);
  socket.on('disconnect', handleDisconnect);
  socket.on('connect_error', handleConnectError);
  socket.auth = { token };
  socket.connect();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(reconnectTimer);
    socket.off('connect', handleConnect);
    socket.off('disconnect', handleDisconnect);
    socket.off('connect_error', handleConnectError);
    socket.disconnect();
  };
}
