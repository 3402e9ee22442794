import type { AppContext } from '../context.js';
import type { Database } from '../database/connection.js';
import { NotFoundError } from '../http/errors.js';
import { getUserRoom } from '../realtime/rooms.js';
import { lockUsers } from '../users/queries.js';
import { requireVisibleConversation } from './queries.js';
import { getConversationRoom, type ReadReceipt } from './socketEvents.js';

type ReadRequest = { conversationId: string; readerId: string; lastMessageId?: string };

/** The timestamp of `lastMessageId` or, without it, of the conversation's newest message. */
async function findReadBoundary(db: Database, { conversationId, lastMessageId }: ReadRequest) {
  const messages = db
    .selectFrom('messages')
    .select('createdAt')
    .where('conversationId', '=', conversationId);
  const message = lastMessageId
    ? await messages
        .where('id', '=', lastMessageId)
        .executeTakeFirstOrThrow(() => new NotFoundError('Message', lastMessageId))
    : await messages.orderBy('createdAt', 'desc').limit(1).executeTakeFirst();
  return message?.createdAt;
}

/** Returns whether any message was still unread. */
function storeReceipt(db: Database, senderId: string, receipt: ReadReceipt) {
  const { conversationId, readerId, readUntil, readAt } = receipt;

  return db.transaction().execute(async (transaction) => {
    // Sending takes this lock too, so hasUnread cannot miss a concurrent message.
    await lockUsers(transaction, [readerId]);
    const unreadMessageIds = transaction
      .selectFrom('messages')
      .select('id')
      .where((eb) => eb.and({ conversationId, senderId }))
      .where('readAt', 'is', null);

    const { numUpdatedRows } = await transaction
      .updateTable('messages')
      .set({ readAt })
      .where('id', 'in', unreadMessageIds.where('createdAt', '<=', readUntil))
      .executeTakeFirst();
    await transaction
      .updateTable('inboxEntries')
      .set((eb) => ({ hasUnread: eb.exists(unreadMessageIds).$castTo<boolean>() }))
      .where((eb) => eb.and({ conversationId, userId: readerId }))
      .execute();
    return numUpdatedRows > 0;
  });
}

export async function markConversationRead({ db, io }: AppContext, request: ReadRequest) {
  const { conversationId, readerId } = request;
  const { otherUserId } = await requireVisibleConversation(db, readerId, conversationId);
  const readUntil = await findReadBoundary(db, request);
  if (!readUntil) return;

  const receipt = { conversationId, readerId, readUntil, readAt: new Date() };
  if (await storeReceipt(db, otherUserId, receipt)) {
    const rooms = [getConversationRoom(conversationId), getUserRoom(readerId)];
    io.to(rooms).emit('message:read', receipt);
  }
}
