import { z } from 'zod';
import { idSchema } from '../http/schemas.js';
import { defineSocketEvent } from '../realtime/socketEvent.js';
import { requireVisibleConversation } from './queries.js';
import type { Message } from './schemas.js';

/** At `readAt`, the reader read every message that they had received by `readUntil`. */
export type ReadReceipt = {
  conversationId: string;
  readerId: string;
  readUntil: Date;
  readAt: Date;
};

export type MessageServerEvents = {
  'message:new': (message: Message) => void;
  'message:read': (receipt: ReadReceipt) => void;
  'message:refused': (refusal: { conversationId: string; messageId: string }) => void;
};

const roomPayloadSchema = z.object({ conversationId: idSchema });

export function getConversationRoom(conversationId: string) {
  return `conversation:${conversationId}`;
}

export const messageSocketEvents = [
  defineSocketEvent({
    name: 'conversation:join',
    payload: roomPayloadSchema,
    async handle({ context, socket, payload }) {
      await requireVisibleConversation(context.db, socket.data.userId, payload.conversationId);
      await socket.join(getConversationRoom(payload.conversationId));
    },
  }),

  defineSocketEvent({
    name: 'conversation:leave',
    payload: roomPayloadSchema,
    handle: ({ socket, payload }) => socket.leave(getConversationRoom(payload.conversationId)),
  }),
];
