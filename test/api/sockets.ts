import type { Server as HttpServer } from 'node:http';

import { Server, type Socket } from 'socket.io';

import { findUserByToken } from './records';

const JOINABLE_ROOM_KINDS = ['look', 'conversation'] as const;

/** For example `look:${look.id}`. Every socket is in its user's room. */
export type Room = `${'user' | (typeof JOINABLE_ROOM_KINDS)[number]}:${string}`;

let io: Server;

function handleConnection(socket: Socket) {
  void socket.join(`user:${socket.data.userId}`);

  for (const kind of JOINABLE_ROOM_KINDS) {
    for (const action of ['join', 'leave'] as const) {
      socket.on(`${kind}:${action}`, async (payload, acknowledge) => {
        await socket[action](`${kind}:${payload[`${kind}Id`]}`);
        acknowledge?.({ ok: true });
      });
    }
  }
}

export function attachSocketServer(httpServer: HttpServer): Server {
  io = new Server(httpServer, { serveClient: false });
  io.use((socket, next) => {
    socket.data.userId = findUserByToken(socket.handshake.auth.token)?.id;
    next(socket.data.userId ? undefined : new Error('session_invalid'));
  });
  io.on('connection', handleConnection);
  return io;
}

export function isRoomJoined(room: Room): boolean {
  return io.sockets.adapter.rooms.has(room);
}

export function emitToRoom(room: Room | Room[], eventName: string, payload: unknown) {
  io.to(room).emit(eventName, payload);
}

/** Closes the user's sockets as the server does when it ends their sessions. */
export function disconnectUser(userId: string) {
  io.in(`user:${userId}`).disconnectSockets(true);
}
