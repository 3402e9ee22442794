import { isRefusal } from '../services/api/apiError';
import { createMessage, getMessagePage } from '../services/api/messagesApi';
import { queryClient, refreshQueries, scheduleRefresh } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import type { Message, MessagePage, SendMessageRequest } from '../types/api.generated';
import type { ReadReceipt } from '../types/socketEvents';
import { mergeMessages } from '../utils/messages';
import { requestNotificationPermission } from './notificationPermission';

/** A conversation's loaded messages, newest first, and the cursor of the ones before them. */
type MessageHistory = MessagePage;

function getCachedHistory(conversationId: string) {
  return queryClient.getQueryData<MessageHistory>(queryKeys.messages(conversationId));
}

function updateCachedHistory(
  conversationId: string,
  getChanges: (messages: Message[]) => Partial<MessageHistory>,
): void {
  queryClient.setQueryData<MessageHistory>(
    queryKeys.messages(conversationId),
    (history) => history && { ...history, ...getChanges(history.items) },
  );
}

/** Where a history starts. A complete one starts at '', which sorts before every timestamp. */
function getStartTimestamp({ items, nextCursor }: MessageHistory): string {
  const oldestMessage = items.at(-1);
  return nextCursor && oldestMessage ? oldestMessage.createdAt : '';
}

async function fetchMessagesSince(conversationId: string, timestamp: string): Promise<Message[]> {
  let page = await getMessagePage(conversationId);
  const messages = [...page.items];
  while (page.nextCursor && getStartTimestamp(page) > timestamp) {
    page = await getMessagePage(conversationId, page.nextCursor);
    messages.push(...page.items);
  }
  return messages.filter(({ createdAt }) => createdAt >= timestamp);
}

/**
 * The first load fetches one page. A refetch reaches back to the oldest cached message, so the
 * history has no gap however many messages were missed.
 */
export async function fetchMessageHistory(conversationId: string): Promise<MessageHistory> {
  const initialHistory = getCachedHistory(conversationId);
  if (!initialHistory) return getMessagePage(conversationId);

  const messages = await fetchMessagesSince(conversationId, getStartTimestamp(initialHistory));
  const removedIds = new Set(initialHistory.items.map(({ id }) => id));
  messages.forEach(({ id }) => removedIds.delete(id));

  // Socket events and older pages can have changed the cache during the requests.
  const { items, nextCursor } = getCachedHistory(conversationId) ?? initialHistory;
  const remainingMessages = items.filter(({ id }) => !removedIds.has(id));
  return { items: mergeMessages(remainingMessages, messages), nextCursor };
}

export async function loadOlderMessages(conversationId: string, cursor: string): Promise<void> {
  const { items, nextCursor } = await getMessagePage(conversationId, cursor);
  updateCachedHistory(conversationId, (messages) => ({
    items: mergeMessages(messages, items),
    nextCursor,
  }));
}

export function cacheMessage(message: Message): void {
  const { conversationId } = message;
  if (getCachedHistory(conversationId)) {
    updateCachedHistory(conversationId, (items) => ({ items: mergeMessages(items, [message]) }));
  } else {
    // A first load that is in progress may have started before this message existed.
    void scheduleRefresh(queryKeys.messages(conversationId));
  }
}

export function applyReadReceipt({ conversationId, readerId, readUntil, readAt }: ReadReceipt) {
  const isNewlyRead = (message: Message) =>
    !message.readAt && message.senderId !== readerId && message.createdAt <= readUntil;
  updateCachedHistory(conversationId, (messages) => ({
    items: messages.map((message) => (isNewlyRead(message) ? { ...message, readAt } : message)),
  }));
}

export async function sendMessage(conversationId: string, request: SendMessageRequest) {
  try {
    cacheMessage(await createMessage(conversationId, request));
  } catch (error) {
    // No event reports that the recipient was suspended or deleted.
    if (isRefusal(error))
      void refreshQueries(queryKeys.conversations, queryKeys.messages(conversationId));
    throw error;
  }
  void refreshQueries(queryKeys.conversationList);
  requestNotificationPermission();
}
