import { secondsInWeek } from 'date-fns/constants';
import { sql, type Expression } from 'kysely';
import type { Database } from '../database/connection.js';

// Every look is scored as if it started with 4 THINGs in 5 votes, so a new one gets an audience.
const PRIOR_THING_COUNT = 4;
const PRIOR_VOTE_COUNT = 5;

/** The smoothed THING share plus the creation time in weeks, so a score changes only with votes. */
function computeFeedScore(
  thingCount: Expression<number>,
  nothingCount: Expression<number>,
  createdAt: Expression<Date>,
) {
  return sql<number>`(
    (${thingCount} + ${PRIOR_THING_COUNT})::float8 / (${thingCount} + ${nothingCount} + ${PRIOR_VOTE_COUNT})
    + date_part('epoch', ${createdAt}) / ${secondsInWeek}
  )`;
}

export const initialFeedScore = computeFeedScore(
  sql.lit(0),
  sql.lit(0),
  sql`now()::timestamptz(3)`,
);

const currentFeedScore = computeFeedScore(
  sql.ref('thingCount'),
  sql.ref('nothingCount'),
  sql.ref('createdAt'),
);

export async function refreshFeedScores(db: Database) {
  // Skipping locked rows rules out deadlocks with other writers; the next run updates them.
  const staleLookIds = db
    .selectFrom('looks')
    .select('id')
    .where('status', '=', 'published')
    .where('feedScore', '<>', currentFeedScore)
    .forNoKeyUpdate()
    .skipLocked();
  await db
    .updateTable('looks')
    .set({ feedScore: currentFeedScore })
    .where('id', 'in', staleLookIds)
    .execute();
}
