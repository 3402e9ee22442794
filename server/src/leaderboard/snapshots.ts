import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import type { ScorePeriod } from '../database/types.generated.js';
import { castToUtcDate, getPeriodRange } from './periods.js';
import { scorePeriodSchema } from './schemas.js';

async function replaceSnapshot(transaction: Database, period: ScorePeriod, now: Date) {
  const { start, end } = getPeriodRange(period, now);
  const board = { period, periodStart: castToUtcDate(start), computedAt: now };

  // The upsert locks the board's row, so a manual run cannot interleave with the scheduled one.
  await transaction
    .insertInto('leaderboards')
    .values(board)
    .onConflict((conflict) => conflict.column('period').doUpdateSet(board))
    .execute();
  await transaction.deleteFrom('scoreSnapshots').where('period', '=', period).execute();
  // With the default of 4 MB, the join and the ranking spill to disk at about 100,000 looks.
  await sql`set local work_mem = '64MB'`.execute(transaction);
  await sql`
    insert into score_snapshots (creator_id, period, period_start, score, rank, position)
    select creator_id, ${period}, ${board.periodStart}, score,
      rank() over (order by score desc),
      row_number() over (order by score desc, reached_at, creator_id)
    from (
      select looks.creator_id, count(*) as score, max(votes.created_at) as reached_at
      from votes join looks on looks.id = votes.look_id
      where votes.value = 'thing' and looks.status = 'published'
        and votes.created_at >= ${start} and votes.created_at < ${end ?? 'infinity'}
      group by looks.creator_id
    ) as totals
    join users on users.id = totals.creator_id and users.status = 'active'
  `.execute(transaction);
}

/** Ranks every creator with a score, so that reading any rank is one index lookup. */
export async function recomputeLeaderboards(db: Database) {
  for (const period of scorePeriodSchema.options) {
    await db
      .transaction()
      .execute((transaction) => replaceSnapshot(transaction, period, new Date()));
  }
}
