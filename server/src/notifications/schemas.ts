import { z } from 'zod';
import { idSchema, storableStringSchema } from '../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

// Keeps a token below PostgreSQL's size limit for an index entry, whatever its characters.
const MAX_PUSH_TOKEN_LENGTH = 512;

const notificationTargetSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('message'), conversationId: idSchema }),
    z.object({ kind: z.literal('comment'), lookId: idSchema, commentId: idSchema }),
    z.object({ kind: z.literal('follower') }),
  ])
  .meta({ id: 'NotificationTarget' });

export const pushPayloadSchema = z
  .object({
    title: z.string(),
    body: z.string(),
    actor: userSummarySchema,
    target: notificationTargetSchema,
  })
  .meta({ id: 'PushPayload' });

export const pushTokenRequestSchema = z
  .object({
    token: storableStringSchema.min(1).max(MAX_PUSH_TOKEN_LENGTH),
    platform: z.enum(['ios', 'android']),
  })
  .meta({ id: 'PushTokenRequest' });

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
export type PushPayload = z.infer<typeof pushPayloadSchema>;
