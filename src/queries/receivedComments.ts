import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsScreenVisible } from '../hooks/useIsScreenVisible';
import {
  getReceivedCommentPage,
  markReceivedCommentsRead,
} from '../services/api/receivedCommentsApi';
import { refreshQueries } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import type { ReceivedComment } from '../types/api.generated';
import { COMMENT_SUMMARY_KEY } from './unreadCounts';
import { usePagedQuery } from './usePagedQuery';

/** Lists received comments and marks them as read. `isUnread` holds until the screen closes. */
export function useReceivedComments() {
  const query = usePagedQuery(queryKeys.receivedComments, (cursor) =>
    getReceivedCommentPage({ cursor }),
  );
  const { mutate: markRead } = useMutation({
    mutationFn: markReceivedCommentsRead,
    onSuccess: () => refreshQueries(COMMENT_SUMMARY_KEY),
  });
  const isScreenVisible = useIsScreenVisible();
  // Marking during a refetch could clear comments before they have been listed as unread.
  const comments = query.isFetching ? [] : (query.data ?? []);
  const hasUnread = comments.some(({ readAt }) => !readAt);

  // A `readAt` later than every time on the first page was set by this visit.
  const [visitStartTime, setVisitStartTime] = useState<string>();
  if (hasUnread && !visitStartTime) {
    setVisitStartTime(
      comments
        .map(({ readAt, createdAt }) => readAt ?? createdAt)
        .sort()
        .at(-1),
    );
  }

  useEffect(() => {
    if (isScreenVisible && hasUnread) markRead();
  }, [isScreenVisible, hasUnread, markRead]);

  function isUnread({ readAt }: ReceivedComment): boolean {
    return !readAt || (visitStartTime !== undefined && readAt > visitStartTime);
  }

  return { query, isUnread };
}
