import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isBefore } from 'date-fns/isBefore';

import type { Leaderboard } from '../types/api.generated';

/** A board that was stored on the device last week must not be shown as this week's. */
export function discardExpiredBoard(board: Leaderboard, now: Date): Leaderboard {
  if (board.resetsAt === null || isBefore(now, board.resetsAt)) return board;
  return { items: [], viewerEntry: null, computedAt: null, resetsAt: null };
}

/** Returns "Resets in 2d 14h", "Resets in 3h 5m" or "Resets in 1m". */
export function formatResetTime(resetsAt: string, now: Date): string {
  const totalMinutes = differenceInMinutes(resetsAt, now, { roundingMethod: 'ceil' });
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (days > 0) return `Resets in ${days}d ${hours}h`;
  return hours > 0 ? `Resets in ${hours}h ${minutes}m` : `Resets in ${minutes}m`;
}

/** Returns "Updated just now" or "Updated 4 minutes ago". */
export function formatUpdateTime(computedAt: string, now: Date): string {
  if (differenceInMinutes(now, computedAt) < 1) return 'Updated just now';
  return `Updated ${formatDistanceStrict(computedAt, now, { addSuffix: true })}`;
}
