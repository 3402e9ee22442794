import { createAdapter } from '@socket.io/postgres-adapter';
import pLimit from 'p-limit';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { commentSocketEvents } from '../comments/socketEvents.js';
import type { AppContext } from '../context.js';
import { authenticateToken, parseBearerToken } from '../http/authentication.js';
import { convertToApiError } from '../http/errorHandler.js';
import { messageSocketEvents } from '../messages/socketEvents.js';
import { getSessionRoom, getUserRoom } from './rooms.js';
import type { Acknowledgement } from './socketEvent.js';
import type { RealtimeServer, RealtimeSocket } from './types.js';

const MAX_CLIENT_PACKET_BYTES = 16 * 1024;

export const socketEvents = [...commentSocketEvents, ...messageSocketEvents];

export function createRealtimeServer(pool: pg.Pool, logger: Logger): RealtimeServer {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_PACKET_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.error(error, 'Socket.IO adapter failed'),
    }),
  });
}

async function authenticateSocket(context: AppContext, socket: RealtimeSocket) {
  const { auth, headers } = socket.handshake;
  const token =
    typeof auth.token === 'string' ? auth.token : parseBearerToken(headers.authorization);
  const viewer = await authenticateToken(context, token, 'completeProfile');
  socket.data = { userId: viewer.id, sessionId: viewer.sessionId };
}

/** The client receives `data` on its `connect_error` event. */
function createHandshakeError(error: unknown) {
  const { code, message } = convertToApiError(error);
  return Object.assign(new Error(code), { data: { code, message } });
}

function isCallback(value: unknown): value is (acknowledgement: Acknowledgement) => void {
  return typeof value === 'function';
}

function listenToEvents(context: AppContext, socket: RealtimeSocket) {
  // One event at a time, so that a leave cannot overtake the join that is still being authorised.
  const runInOrder = pLimit(1);
  for (const event of socketEvents) {
    socket.on(event.name, (payload, acknowledge) => {
      void runInOrder(async () => {
        const acknowledgement = await event.serve(context, socket, payload);
        if (isCallback(acknowledge)) acknowledge(acknowledgement);
      });
    });
  }
}

export function acceptConnections(context: AppContext) {
  context.io.use((socket, next) => {
    authenticateSocket(context, socket).then(
      () => next(),
      (error) => next(createHandshakeError(error)),
    );
  });

  context.io.on('connection', (socket) => {
    void socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);
    listenToEvents(context, socket);
  });
}
