import type { RealtimeServer } from './types.js';

export function getUserRoom(userId: string) {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string) {
  return `session:${sessionId}`;
}

/** Closes the user's sockets on every instance. */
export function disconnectUser(io: RealtimeServer, userId: string) {
  io.in(getUserRoom(userId)).disconnectSockets(true);
}

/** Closes the session's sockets on every instance. */
export function disconnectSession(io: RealtimeServer, sessionId: string) {
  io.in(getSessionRoom(sessionId)).disconnectSockets(true);
}
