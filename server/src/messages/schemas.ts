import { z } from 'zod';
import { createPageSchema } from '../http/pagination.js';
import { createRequiredTextSchema, idSchema, timestampSchema } from '../http/schemas.js';
import { lookSchema } from '../looks/schemas.js';
import { waveformSchema } from '../media/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const MAX_MESSAGE_LENGTH = 2000;

/** Counting stops here, which bounds its cost. The app shows this value as "99+". */
export const MAX_UNREAD_COUNT = 100;

const unreadCountSchema = z.int().min(0).max(MAX_UNREAD_COUNT);

export const messageSchema = z
  .object({
    id: idSchema,
    conversationId: idSchema,
    senderId: idSchema,
    kind: z.enum(['text', 'voice', 'look']),
    body: z.string().nullable(),
    audioUrl: z.string().nullable(),
    durationSec: z.int().nullable(),
    waveform: waveformSchema.nullable(),
    look: lookSchema.nullable().describe('Also null when the reader may not see the shared look'),
    createdAt: timestampSchema.describe('Strictly increasing within a conversation'),
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Message' });

export const messagePageSchema = createPageSchema(messageSchema).meta({ id: 'MessagePage' });

export const conversationSchema = z
  .object({
    id: idSchema,
    user: userSummarySchema,
    canSend: z.boolean().describe('False once the other user is suspended or deleted'),
    lastMessage: messageSchema.nullable(),
    unreadCount: unreadCountSchema,
  })
  .meta({ id: 'Conversation' });

export const conversationPageSchema = createPageSchema(conversationSchema).meta({
  id: 'ConversationPage',
});

export const unreadConversationsSchema = z
  .object({ count: unreadCountSchema })
  .meta({ id: 'UnreadConversations' });

export const openConversationRequestSchema = z
  .object({ userId: idSchema })
  .meta({ id: 'OpenConversationRequest' });

export const sendMessageRequestSchema = z
  .discriminatedUnion('kind', [
    z.object({
      id: idSchema,
      kind: z.literal('text'),
      body: createRequiredTextSchema(MAX_MESSAGE_LENGTH, 'Write a message'),
    }),
    z.object({
      id: idSchema,
      kind: z.literal('voice'),
      mediaId: idSchema,
      waveform: waveformSchema.nullish(),
    }),
    z.object({ id: idSchema, kind: z.literal('look'), lookId: idSchema }),
  ])
  .meta({ id: 'SendMessageRequest' });

export const readQuerySchema = z.object({
  lastMessageId: idSchema.optional().describe('Messages after this one stay unread'),
});

export type Message = z.infer<typeof messageSchema>;
export type SendMessageRequest = z.infer<typeof sendMessageRequestSchema>;
