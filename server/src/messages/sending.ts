import { sql, type NotNull } from 'kysely';
import type { AppContext } from '../context.js';
import type { Database } from '../database/connection.js';
import { ApiError, NotFoundError } from '../http/errors.js';
import { attachMedia } from '../media/service.js';
import { getUserRoom } from '../realtime/rooms.js';
import { lockUsers } from '../users/queries.js';
import { requireVisibleLook } from '../visibility/queries.js';
import { assertCanMessage } from './conversations.js';
import { deliverMessage, type MessageAddress } from './delivery.js';
import { findMessage, getOtherUserId } from './queries.js';
import type { SendMessageRequest } from './schemas.js';

function createIdConflictError(messageId: string) {
  return new ApiError(409, 'id_conflict', `id ${messageId} belongs to another message`);
}

async function isAlreadySent(db: Database, address: MessageAddress, messageId: string) {
  const message = await db
    .selectFrom('messages')
    .select(['senderId', 'conversationId'])
    .where('id', '=', messageId)
    .executeTakeFirst();
  if (!message) return false;
  if (message.senderId !== address.senderId || message.conversationId !== address.conversationId) {
    throw createIdConflictError(messageId);
  }
  return true;
}

async function resolveContent(
  transaction: Database,
  senderId: string,
  request: SendMessageRequest,
) {
  switch (request.kind) {
    case 'text':
      return { body: request.body };
    case 'look':
      await requireVisibleLook(transaction, senderId, request.lookId);
      return { lookId: request.lookId };
    case 'voice': {
      const { mediaId, kind, waveform } = request;
      const clip = await attachMedia(transaction, { mediaId, ownerId: senderId, kind });
      return { audioPath: clip.path, durationSec: clip.durationSec, waveform };
    }
  }
}

/** Moves the conversation to the top of both inboxes, and returns the new message's timestamp. */
async function advanceConversation(transaction: Database, address: MessageAddress) {
  const { conversationId, senderId, recipientId } = address;
  const { lastMessageAt } = await transaction
    .updateTable('conversations')
    .set({ lastMessageAt: sql`greatest(now(), last_message_at + interval '1 millisecond')` })
    .where('id', '=', conversationId)
    .returning('lastMessageAt')
    .$narrowType<{ lastMessageAt: NotNull }>()
    .executeTakeFirstOrThrow();

  await transaction
    .insertInto('inboxEntries')
    .values([
      { conversationId, lastMessageAt, userId: senderId, hasUnread: false },
      { conversationId, lastMessageAt, userId: recipientId, hasUnread: true },
    ])
    .onConflict((conflict) =>
      conflict.columns(['conversationId', 'userId']).doUpdateSet({
        lastMessageAt,
        hasUnread: sql`inbox_entries.has_unread or excluded.has_unread`,
      }),
    )
    .execute();
  return lastMessageAt;
}

/** Returns false when a concurrent repeat of the request has stored the message first. */
function storeMessage(db: Database, address: MessageAddress, request: SendMessageRequest) {
  const { conversationId, senderId, recipientId } = address;
  const { id, kind } = request;

  return db.transaction().execute(async (transaction) => {
    // Blocking takes the same locks, so no message can commit after a block.
    await lockUsers(transaction, [senderId, recipientId]);
    if (await isAlreadySent(transaction, address, id)) return false;
    await assertCanMessage(transaction, senderId, recipientId);

    const content = await resolveContent(transaction, senderId, request);
    const createdAt = await advanceConversation(transaction, address);
    await transaction
      .insertInto('messages')
      .values({ id, kind, conversationId, senderId, createdAt, ...content })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => createIdConflictError(id));
    return true;
  });
}

async function sendNewMessage(
  context: AppContext,
  address: MessageAddress,
  request: SendMessageRequest,
) {
  const { conversationId, senderId } = address;
  await context.rateLimits.commentsAndMessages.consume(senderId);
  try {
    const isStored = await storeMessage(context.db, address, request);
    if (isStored) await deliverMessage(context, address, request.id);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'user_blocked') {
      const refusal = { conversationId, messageId: request.id };
      context.io.to(getUserRoom(senderId)).emit('message:refused', refusal);
    }
    throw error;
  }
}

/** Stores and delivers a message. A repeat of `request.id` returns the first result. */
export async function sendMessage(
  context: AppContext,
  senderId: string,
  conversationId: string,
  request: SendMessageRequest,
) {
  const { db } = context;
  const recipientId = await getOtherUserId(db, senderId, conversationId);
  const address = { conversationId, senderId, recipientId };
  if (!(await isAlreadySent(db, address, request.id))) {
    await sendNewMessage(context, address, request);
  }

  const message = await findMessage(db, senderId, request.id);
  if (!message) throw new NotFoundError('Message', request.id);
  return message;
}
