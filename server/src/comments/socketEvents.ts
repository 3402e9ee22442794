import { z } from 'zod';
import { idSchema } from '../http/schemas.js';
import { defineSocketEvent } from '../realtime/socketEvent.js';
import { requireVisibleLook } from '../visibility/queries.js';
import type { Comment } from './schemas.js';

export type CommentServerEvents = {
  'comment:new': (comment: Comment) => void;
  'comment:deleted': (payload: { lookId: string; commentId: string }) => void;
};

const lookRoomSchema = z.object({ lookId: idSchema });

export function getLookRoom(lookId: string) {
  return `look:${lookId}`;
}

/** One user's sockets in a look's room. Socket.IO cannot address the intersection of two rooms. */
export function getLookReaderRoom(lookId: string, userId: string) {
  return `look:${lookId}:${userId}`;
}

export const commentSocketEvents = [
  defineSocketEvent({
    name: 'look:join',
    payload: lookRoomSchema,
    async handle({ context, socket, payload: { lookId } }) {
      await requireVisibleLook(context.db, socket.data.userId, lookId);
      await socket.join([getLookRoom(lookId), getLookReaderRoom(lookId, socket.data.userId)]);
    },
  }),

  defineSocketEvent({
    name: 'look:leave',
    payload: lookRoomSchema,
    async handle({ socket, payload: { lookId } }) {
      await socket.leave(getLookRoom(lookId));
      await socket.leave(getLookReaderRoom(lookId, socket.data.userId));
    },
  }),
];
