import { millisecondsInWeek } from 'date-fns/constants';
import { sql } from 'kysely';
import type { ScorePeriod } from '../database/types.generated.js';

const FIRST_MONDAY_MS = Date.UTC(1970, 0, 5);

/** Returns the period that contains `now` as [start, end). The all-time period has no end. */
export function getPeriodRange(period: ScorePeriod, now: Date) {
  if (period === 'alltime') return { start: new Date(0), end: null };

  const startMs = now.getTime() - ((now.getTime() - FIRST_MONDAY_MS) % millisecondsInWeek);
  return { start: new Date(startMs), end: new Date(startMs + millisecondsInWeek) };
}

/** A plain cast to `date` would use the time zone of the process or the database. */
export function castToUtcDate(time: Date) {
  return sql<Date>`(${time}::timestamptz at time zone 'UTC')::date`;
}
