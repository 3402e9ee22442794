import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import type { Message, UserSummary } from '../types/api.generated';
import { formatDuration, joinDetails } from './format';

export const MAX_MESSAGE_LENGTH = 2000;

// No real handle contains a space.
const DELETED_USER_HANDLE = 'deleted user';

/** Returns "@mia_fit", or "deleted user". */
export function formatParticipant({ handle }: UserSummary): string {
  return handle === DELETED_USER_HANDLE ? handle : `@${handle}`;
}

function describeContent({ kind, body, durationSec }: Message): string {
  if (kind === 'look') return 'Shared a look';
  return body ?? joinDetails('Voice message', formatDuration(durationSec ?? 0));
}

export function getMessagePreview(message: Message | null, viewerId: string): string {
  if (!message) return 'No messages';
  const content = describeContent(message).replaceAll(/\s+/g, ' ');
  return message.senderId === viewerId ? `You: ${content}` : content;
}

/** A separator starts each day, and each exchange that follows an hour without messages. */
export function needsSeparator(previousTimestamp: string, timestamp: string): boolean {
  return (
    !isSameDay(previousTimestamp, timestamp) || differenceInHours(timestamp, previousTimestamp) >= 1
  );
}

function formatDay(timestamp: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return format(timestamp, 'EEEE');
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM,' : 'd MMM yyyy,');
}

/** Returns "Today 9:32", "Monday 18:05" or "3 Jan, 9:32". */
export function formatSeparator(timestamp: string, now = new Date()): string {
  return `${formatDay(timestamp, now)} ${format(timestamp, 'H:mm')}`;
}

/** Returns each message once, newest first. An incoming copy wins, but never undoes a read. */
export function mergeMessages(current: Message[], incoming: Message[]): Message[] {
  const messagesById = new Map(current.map((message) => [message.id, message]));
  for (const message of incoming) {
    const readAt = messagesById.get(message.id)?.readAt ?? message.readAt;
    messagesById.set(message.id, { ...message, readAt });
  }
  return [...messagesById.values()].sort((first, second) =>
    first.createdAt < second.createdAt ? 1 : -1,
  );
}
