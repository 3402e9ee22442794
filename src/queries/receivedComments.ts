import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsScreenVisible } from '../hooks/useIsScreenVisible';
import {
  getReceivedCommentPage,
  markReceivedCommentsRead,
} from '../services/api/receivedCommentsApi';
import { refreshQueries } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { COMMENT_SUMMARY_KEY } from './unreadCounts';
import { usePagedQuery } from './usePagedQuery';

/** Lists received comments and marks them as read. Rows keep `isUnread` until the next refetch. */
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
  const hasUnread = !query.isFetching && query.data?.some((comment) => comment.isUnread);

  useEffect(() => {
    if (isScreenVisible && hasUnread) markRead();
  }, [isScreenVisible, hasUnread, markRead]);

  return query;
}
