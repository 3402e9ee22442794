import type { CoreContext } from '../context.js';
import type { Database } from '../database/connection.js';
import { ApiError, NotFoundError } from '../http/errors.js';
import { getPage, type PageQuery } from '../http/pagination.js';
import { getUserRoom } from '../realtime/rooms.js';
import { lockUsers } from '../users/queries.js';
import { userSummaryColumns } from '../users/selections.js';

/** Also succeeds when the other user blocked first, so that this block outlasts theirs. */
export async function blockUser({ db, io }: CoreContext, blockerId: string, blockedId: string) {
  if (blockerId === blockedId) {
    throw new ApiError(403, 'forbidden', `User ${blockerId} cannot block their own account`);
  }
  const userIds = [blockerId, blockedId];

  const isNewBlock = await db.transaction().execute(async (transaction) => {
    // Following and messaging take the same locks, so neither can commit after the block.
    await lockUsers(transaction, userIds);
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', blockedId)
      .where('status', '<>', 'deleted')
      .executeTakeFirstOrThrow(() => new NotFoundError('User', blockedId));
    const insertedRows = await transaction
      .insertInto('blocks')
      .values({ blockerId, blockedId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('blockedId')
      .execute();
    await transaction
      .deleteFrom('follows')
      .where('followerId', 'in', userIds)
      .where('followeeId', 'in', userIds)
      .execute();
    return insertedRows.length > 0;
  });
  if (!isNewBlock) return;

  io.to(getUserRoom(blockerId)).emit('user:unavailable', { userId: blockedId });
  io.to(getUserRoom(blockedId)).emit('user:unavailable', { userId: blockerId });
}

export async function unblockUser(db: Database, blockerId: string, blockedId: string) {
  await db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .execute();
}

export function getBlockedUserPage(db: Database, blockerId: string, page: PageQuery) {
  const query = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(userSummaryColumns)
    .where('blocks.blockerId', '=', blockerId)
    .where('users.status', '<>', 'deleted');
  return getPage(query, { time: 'blocks.createdAt', id: 'blocks.blockedId' }, page);
}
