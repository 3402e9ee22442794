import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { minutesInDay, minutesInHour, secondsInMinute } from 'date-fns/constants';

const MAX_BADGE_COUNT = 99;

/** Returns "1,284", "12.4K", "124K" or "1.2M". Hermes on iOS has no compact notation. */
export function formatCount(count: number): string {
  if (count < 10_000) return count.toLocaleString('en-US');
  if (count < 100_000) return `${Math.floor(count / 100) / 10}K`;
  if (count < 1_000_000) return `${Math.floor(count / 1_000)}K`;
  return `${Math.floor(count / 100_000) / 10}M`;
}

/** Returns "7" or "99+". */
export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** Returns "1 look" or "24 looks". */
export function formatQuantity(count: number, singularNoun: string): string {
  return `${formatCount(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Returns "0:07" or "1:00". */
export function formatDuration(durationSec: number): string {
  const minutes = Math.floor(durationSec / secondsInMinute);
  const seconds = Math.floor(durationSec % secondsInMinute);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

/** Returns "now", "9m", "2h", "6d", and a date from one week on. */
export function formatRelativeTime(timestamp: string, now = new Date()): string {
  const minutes = differenceInMinutes(now, timestamp);
  if (minutes < 1) return 'now';
  if (minutes < minutesInHour) return `${minutes}m`;
  if (minutes < minutesInDay) return `${Math.floor(minutes / minutesInHour)}h`;
  if (minutes < 7 * minutesInDay) return `${Math.floor(minutes / minutesInDay)}d`;
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
