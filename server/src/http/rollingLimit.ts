import { sql, type SelectQueryBuilder } from 'kysely';
import { ApiError, type ErrorCode } from './errors.js';

type RollingLimit = { maxCount: number; windowSec: number; errorCode: ErrorCode };

/**
 * Throws a 429 when `maxCount` rows of `query` have a `created_at` inside the window. The caller
 * must hold the user's lock, so that concurrent requests count each other.
 */
export async function assertBelowRollingLimit<Schema, Table extends keyof Schema>(
  query: SelectQueryBuilder<Schema, Table, object>,
  { maxCount, windowSec, errorCode }: RollingLimit,
) {
  const windowStart = sql`(now() - make_interval(secs => ${windowSec}))`;
  const retryAfterSec = sql<number>`ceil(extract(epoch from created_at - ${windowStart}))::integer`;
  const limitingRow = await query
    .select(retryAfterSec.as('retryAfterSec'))
    .where(sql<boolean>`created_at > ${windowStart}`)
    .orderBy(sql`created_at`, 'desc')
    .offset(maxCount - 1)
    .limit(1)
    .$castTo<{ retryAfterSec: number }>()
    .executeTakeFirst();
  if (limitingRow) {
    throw new ApiError(429, errorCode, `The limit is ${maxCount} per ${windowSec} s`, limitingRow);
  }
}
