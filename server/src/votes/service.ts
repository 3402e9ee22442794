import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import type { VoteValue } from '../database/types.generated.js';
import { ApiError } from '../http/errors.js';
import { applyQueuedAction, type QueueHeaders } from '../http/queuedActions.js';
import { lockVisibleLook } from '../visibility/queries.js';

type Vote = { userId: string; lookId: string; value: VoteValue };

/** Changing a vote keeps its createdAt, and so the week in which it counts. */
export function castVote(db: Database, vote: Vote, queueHeaders: QueueHeaders = {}) {
  return applyQueuedAction(db, vote.userId, queueHeaders, async (transaction) => {
    const look = await lockVisibleLook(transaction, vote.userId, vote.lookId);
    if (look.creatorId === vote.userId) {
      throw new ApiError(403, 'own_look_vote', `Look ${look.id} belongs to the voter`);
    }
    await transaction
      .insertInto('votes')
      .values(vote)
      .onConflict((conflict) =>
        conflict.columns(['lookId', 'userId']).doUpdateSet({ value: vote.value }),
      )
      .execute();
  });
}

/** Only a recent vote can be withdrawn, so that an old one cannot be recast into a new week. */
export async function withdrawVote(transaction: Database, userId: string, lookId: string) {
  // Every writer locks the look before its votes, which prevents deadlocks with the counter trigger.
  await transaction
    .selectFrom('looks')
    .select('id')
    .where('id', '=', lookId)
    .forNoKeyUpdate()
    .execute();

  const vote = await transaction
    .deleteFrom('votes')
    .where((eb) => eb.and({ lookId, userId }))
    .returning(sql<boolean>`created_at < now() - interval '1 hour'`.as('isExpired'))
    .executeTakeFirst();
  if (vote?.isExpired) {
    throw new ApiError(
      409,
      'vote_withdrawal_expired',
      `The vote on look ${lookId} is older than 1 hour`,
    );
  }
}
