import { sql } from 'kysely';
import type { Database, DatabaseConnection } from '../database/connection.js';
import { executePreparedQuery } from '../database/preparedQueries.js';
import type { VoteValue } from '../database/types.generated.js';
import { ApiError, NotFoundError } from '../http/errors.js';
import {
  advanceQueueSequence,
  applyQueuedAction,
  type QueueHeaders,
} from '../http/queuedActions.js';
import { isLookVisible } from '../visibility/conditions.js';
import { requireVisibleLook } from '../visibility/queries.js';

type Vote = { userId: string; lookId: string; value: VoteValue };

/** Checks, records and writes a vote in one statement. Returns false for a refusal or a replay. */
async function writeVote(
  { pool, db }: DatabaseConnection,
  { userId, lookId, value }: Vote,
  headers: QueueHeaders,
) {
  const { 'x-queue-id': queueId, 'x-sequence-number': sequenceNumber } = headers;
  const writtenRows = await executePreparedQuery(pool, {
    name: 'writeVote',
    values: { userId, lookId, value, queueId, sequenceNumber },
    build(getPlaceholder) {
      const voterId = sql<string>`${getPlaceholder('userId')}::uuid`;
      const isNewAction = advanceQueueSequence(
        voterId,
        getPlaceholder('queueId'),
        getPlaceholder('sequenceNumber'),
      );
      // A select list is evaluated after the filters, so a refused vote records no number.
      const acceptedLookId = db
        .selectFrom('looks')
        .select(sql<string>`case when ${isNewAction} then id end`.as('id'))
        .where('id', '=', getPlaceholder('lookId'))
        .where('creatorId', '<>', voterId)
        .where(isLookVisible(voterId));
      // The status is checked again under the lock, in case the look is being deleted.
      const voteRow = db
        .selectFrom('looks')
        .select(['id', voterId.as('userId'), getPlaceholder('value').as('value')])
        .where('id', '=', acceptedLookId)
        .where('status', '=', sql.lit('published'))
        .forNoKeyUpdate();
      return db
        .insertInto('votes')
        .columns(['lookId', 'userId', 'value'])
        .expression(voteRow)
        .onConflict((conflict) =>
          conflict.columns(['lookId', 'userId']).doUpdateSet({ value: getPlaceholder('value') }),
        )
        .returning('lookId');
    },
  });
  return writtenRows.length > 0;
}

/** Changing a vote keeps its createdAt, and so the week in which it counts. */
export async function castVote(
  connection: DatabaseConnection,
  vote: Vote,
  headers: QueueHeaders = {},
) {
  if (await writeVote(connection, vote, headers)) return;

  // A replay skips this action and is acknowledged. Anything else gets the reason for its refusal.
  await applyQueuedAction(connection.db, vote.userId, headers, async (transaction) => {
    const look = await requireVisibleLook(transaction, vote.userId, vote.lookId);
    if (look.creatorId !== vote.userId) throw new NotFoundError('Look', look.id);
    throw new ApiError(403, 'own_look_vote', `Look ${look.id} belongs to the voter`);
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
