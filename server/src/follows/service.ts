import type { AppContext } from '../context.js';
import type { Database } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import { applyQueuedAction, type QueueHeaders } from '../http/queuedActions.js';
import { sendNotification } from '../notifications/service.js';
import { lockUsers } from '../users/queries.js';
import { assertUserVisible } from '../visibility/queries.js';

type Follow = { followerId: string; followeeId: string };

/** Returns the inserted row, or undefined if the follow already exists. */
async function insertFollow(transaction: Database, follow: Follow) {
  // Blocking takes the same locks, so a follow cannot outlive a concurrent block.
  await lockUsers(transaction, [follow.followerId, follow.followeeId]);
  await assertUserVisible(transaction, follow.followerId, follow.followeeId);
  return transaction
    .insertInto('follows')
    .values(follow)
    .onConflict((conflict) => conflict.doNothing())
    .returning('followeeId')
    .executeTakeFirst();
}

export async function followUser(
  context: AppContext,
  follow: Follow,
  queueHeaders: QueueHeaders = {},
) {
  const { followerId, followeeId } = follow;
  if (followerId === followeeId) {
    throw new ApiError(403, 'forbidden', `User ${followerId} cannot follow their own account`);
  }

  const insertedFollow = await applyQueuedAction(
    context.db,
    followerId,
    queueHeaders,
    (transaction) => insertFollow(transaction, follow),
  );
  if (!insertedFollow) return;
  await sendNotification(context, {
    recipientId: followeeId,
    actorId: followerId,
    body: 'Started following you',
    target: { kind: 'follower' },
  });
}

export async function unfollowUser(transaction: Database, follow: Follow) {
  // Locking the users before the row prevents a deadlock between the counter trigger and a block.
  await lockUsers(transaction, [follow.followerId, follow.followeeId]);
  await transaction
    .deleteFrom('follows')
    .where((eb) => eb.and(follow))
    .execute();
}
