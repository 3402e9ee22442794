import type { Database } from '../database/connection.js';
import { ApiError, InvalidInputError } from '../http/errors.js';
import { areUsersBlocked, assertUserVisible } from '../visibility/queries.js';
import { getConversation } from './queries.js';

export async function assertCanMessage(db: Database, senderId: string, recipientId: string) {
  if (await areUsersBlocked(db, senderId, recipientId)) {
    throw new ApiError(403, 'user_blocked', `A block prevents messages to user ${recipientId}`);
  }
  await assertUserVisible(db, senderId, recipientId);
}

/** Returns the pair's only conversation, and creates it if necessary. */
export async function openConversation(db: Database, viewerId: string, userId: string) {
  if (userId === viewerId) throw new InvalidInputError({ userId: "You can't message yourself" });
  await assertCanMessage(db, viewerId, userId);

  const pair =
    viewerId < userId ? { userA: viewerId, userB: userId } : { userA: userId, userB: viewerId };
  const { id } = await db
    .insertInto('conversations')
    .values(pair)
    // Unlike DO NOTHING, an update returns the existing row.
    .onConflict((conflict) => conflict.columns(['userA', 'userB']).doUpdateSet(pair))
    .returning('id')
    .executeTakeFirstOrThrow();
  return getConversation(db, viewerId, id);
}
