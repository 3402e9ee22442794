import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '../hooks/useIsOnline';
import { useIsScreenVisible } from '../hooks/useIsScreenVisible';
import { isRefusal } from '../services/api/apiError';
import { markConversationRead } from '../services/api/messagesApi';
import { queryKeys } from '../services/queryKeys';
import { fetchMessageHistory, loadOlderMessages } from '../stores/messageHistory';
import { refreshInbox } from './unreadCounts';
import { useScreenQuery } from './useScreenQuery';

const READ_RECEIPT_RETRY_DELAY_MS = 2_000;

export function useMessageHistory(conversationId: string) {
  return useScreenQuery({
    queryKey: queryKeys.messages(conversationId),
    queryFn: () => fetchMessageHistory(conversationId),
    // A socket event renews the data's age, although earlier events may have been missed.
    staleTime: 0,
  });
}

/** Adds the page at the cursor that is passed to `mutate` to the history. */
export function useLoadOlderMessages(conversationId: string) {
  return useMutation({ mutationFn: (cursor: string) => loadOlderMessages(conversationId, cursor) });
}

/** Marks messages up to `lastMessageId` as read, once the screen is visible and the app online. */
export function useReadReceipt(conversationId: string, lastMessageId: string | undefined): void {
  const isScreenVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const dueMessageId = isScreenVisible && isOnline ? lastMessageId : undefined;
  const { mutate: markRead, error } = useMutation({
    mutationFn: (messageId: string) => markConversationRead(conversationId, messageId),
    onSuccess: refreshInbox,
  });

  useEffect(() => {
    if (dueMessageId) markRead(dueMessageId);
  }, [dueMessageId, markRead]);

  // The mutation's own `retry` option would continue after the screen or the session has closed.
  useEffect(() => {
    if (!dueMessageId || !error || isRefusal(error)) return;
    const timer = setTimeout(() => markRead(dueMessageId), READ_RECEIPT_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dueMessageId, error, markRead]);
}
