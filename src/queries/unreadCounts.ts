import { useQuery } from '@tanstack/react-query';

import { countUnreadConversations } from '../services/api/messagesApi';
import { getReceivedCommentPage } from '../services/api/receivedCommentsApi';
import { refreshQueries, scheduleRefresh } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';

const UNREAD_CONVERSATIONS_KEY = [...queryKeys.unreadCounts, 'conversations'];
export const COMMENT_SUMMARY_KEY = [...queryKeys.unreadCounts, 'comments'];

export function refreshInbox(): void {
  void scheduleRefresh(queryKeys.conversationList, UNREAD_CONVERSATIONS_KEY);
}

export function refreshUnreadCounts(): void {
  void refreshQueries(queryKeys.unreadCounts);
}

export function useReceivedCommentSummary() {
  const { data } = useQuery({
    queryKey: COMMENT_SUMMARY_KEY,
    queryFn: () => getReceivedCommentPage({ limit: 1 }),
  });
  return { latestComment: data?.items[0], unreadCount: data?.unreadCount ?? 0 };
}

/** The number of unread conversations plus the number of unread comments. */
export function useUnreadTotal(): number {
  const { unreadCount: commentCount } = useReceivedCommentSummary();
  const { data: conversationCount = 0 } = useQuery({
    queryKey: UNREAD_CONVERSATIONS_KEY,
    queryFn: countUnreadConversations,
  });
  return conversationCount + commentCount;
}
