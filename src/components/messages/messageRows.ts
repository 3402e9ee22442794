import type { OutboxItem } from '../../stores/composerStore';
import type { Message, MessagePage } from '../../types/api.generated';
import { needsSeparator } from '../../utils/messages';

type Entry = { id: string; createdAt: string; isOwn: boolean } & (
  { message: Message; outboxItem?: undefined } | { message?: undefined; outboxItem: OutboxItem }
);

export type MessageRowData = Entry & {
  hasSeparator: boolean;
  isFirstOfSender: boolean;
  /** Set on the viewer's latest delivered message. */
  deliveryLabel: 'Sent' | 'Seen' | null;
};

/** Returns the history and then the outbox as list rows, oldest first. */
export function buildMessageRows(
  history: MessagePage,
  outboxItems: OutboxItem[],
  viewerId: string,
): MessageRowData[] {
  const latestOwnMessage = history.items.find(({ senderId }) => senderId === viewerId);
  const deliveryLabel = latestOwnMessage?.readAt ? 'Seen' : 'Sent';
  const deliveredEntries = history.items.map((message): Entry => {
    const { id, createdAt, senderId } = message;
    return { id, createdAt, isOwn: senderId === viewerId, message };
  });
  const pendingEntries = outboxItems.map((outboxItem): Entry => {
    const { id, createdAt } = outboxItem;
    return { id, createdAt, isOwn: true, outboxItem };
  });

  return [...deliveredEntries.reverse(), ...pendingEntries].map((entry, index, entries) => {
    const previousEntry = entries[index - 1];
    return {
      ...entry,
      // A separator that vanished when the older page arrived would move the rows in view.
      hasSeparator: previousEntry
        ? needsSeparator(previousEntry.createdAt, entry.createdAt)
        : history.nextCursor === null,
      isFirstOfSender: previousEntry?.isOwn === !entry.isOwn,
      deliveryLabel: entry.id === latestOwnMessage?.id ? deliveryLabel : null,
    };
  });
}

/** The id of the newest received message that is unread, among the rows up to `lastIndex`. */
export function findLastUnreadId(rows: MessageRowData[], lastIndex: number): string | undefined {
  return rows.findLast((row, index) => index <= lastIndex && !row.isOwn && !row.message?.readAt)
    ?.id;
}
