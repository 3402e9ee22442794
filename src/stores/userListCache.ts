import type { InfiniteData, Query } from '@tanstack/react-query';

import { queryClient, refreshQueries } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import type { UserPage } from '../types/api.generated';

function applyFollowToUserList({ queryKey }: Query, userId: string, isFollowing: boolean): void {
  const list = queryClient.getQueryData<InfiniteData<UserPage>>(queryKey);
  if (!list?.pages.some(({ items }) => items.some((user) => user.id === userId))) {
    void refreshQueries(queryKey);
    return;
  }

  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.map((user) => (user.id === userId ? { ...user, isFollowing } : user)),
  }));
  // A refetch now would move or remove the row that was just pressed, so the list is only stale.
  queryClient.setQueryData(queryKey, { ...list, pages }, { updatedAt: 0 });
}

/** Updates the cached lists of people after the server has accepted a follow or an unfollow. */
export function applyFollowToUserLists(userId: string, isFollowing: boolean): void {
  queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.userLists })
    .forEach((query) => applyFollowToUserList(query, userId, isFollowing));
}
