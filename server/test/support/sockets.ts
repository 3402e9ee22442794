import { io, type Socket } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';
import { context, serverUrl } from './server.js';

const broadcastSpy = vi.spyOn(context.io.sockets.adapter, 'broadcast');

/** Opens a socket that closes with the test. Rejects with the handshake error. */
export async function connectSocket({ token }: { token?: string }, url = serverUrl, options = {}) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
    ...options,
  });
  onTestFinished(() => void socket.disconnect());
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return socket;
}

/** Resolves with the payload of the next `eventName`. Call it before the action that emits it. */
export function waitForEvent(socket: Socket, eventName: string) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Returns an array that receives the payload of every later `eventName`. */
export function collectEvents(socket: Socket, eventName: string) {
  const payloads: unknown[] = [];
  socket.on(eventName, (payload) => payloads.push(payload));
  return payloads;
}

/** Resolves once `socket` has received every event that this file's server has emitted to it. */
export async function waitForPendingEvents(socket: Socket) {
  // The adapter delivers an event only after publishing it to PostgreSQL, which routes do not await.
  await Promise.all(broadcastSpy.mock.results.map(({ value }) => value));
  // Packets arrive in order, so any acknowledgement follows the delivered events.
  await socket.emitWithAck('look:leave', {});
}
