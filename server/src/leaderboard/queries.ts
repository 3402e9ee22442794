import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/connection.js';
import type { ScorePeriod } from '../database/types.generated.js';
import { selectUserSummary } from '../users/selections.js';
import { isUserVisible } from '../visibility/conditions.js';
import { castToUtcDate, getPeriodRange } from './periods.js';

const LEADERBOARD_SIZE = 100;

/** Reads one snapshot in one statement. A snapshot of an earlier week is ignored. */
export async function getLeaderboard(db: Database, viewerId: string, period: ScorePeriod) {
  const { start, end } = getPeriodRange(period, new Date());
  const currentPeriod = { period, periodStart: castToUtcDate(start) };

  const entries = db
    .selectFrom('scoreSnapshots')
    .select(['rank', 'score', selectUserSummary('scoreSnapshots.creatorId').as('user')])
    .where((eb) => eb.and(currentPeriod));
  const topEntries = entries
    .where('position', '<=', LEADERBOARD_SIZE)
    .where(isUserVisible(viewerId, 'scoreSnapshots.creatorId'))
    .orderBy('position');
  const computedAt = db
    .selectFrom('leaderboards')
    .select('computedAt')
    .where((eb) => eb.and(currentPeriod));

  const board = await db
    .selectNoFrom([
      jsonArrayFrom(topEntries).as('items'),
      jsonObjectFrom(entries.where('creatorId', '=', viewerId)).as('viewerEntry'),
      computedAt.as('computedAt'),
    ])
    .executeTakeFirstOrThrow();
  return { ...board, resetsAt: end };
}
