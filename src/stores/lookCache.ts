import type { InfiniteData } from '@tanstack/react-query';

import { queryClient, refreshQueries } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import type { Look, LookPage } from '../types/api.generated';
import { removeFeedLooks, updateFeedLook, useFeedStore } from './feedStore';

/** Returns the copy of a look that a feed card or a grid already holds. */
export function findCachedLook(lookId: string): Look | undefined {
  const feedLooks = Object.values(useFeedStore.getState()).flat();
  const gridLooks = queryClient
    .getQueriesData<InfiniteData<LookPage>>({ queryKey: queryKeys.lookLists })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);
  return [...feedLooks, ...gridLooks].find((look) => look.id === lookId);
}

/** Applies `update` to a look on its detail screen and on its feed card. */
export function updateCachedLook(lookId: string, update: (look: Look) => Look): void {
  queryClient.setQueryData<Look>(queryKeys.look(lookId), (look) => look && update(look));
  updateFeedLook(lookId, update);
}

/** Refreshes every grid, cover and figure that publishing, editing or removing a look changes. */
export async function refreshLookLists(): Promise<void> {
  await refreshQueries(queryKeys.lookLists, queryKeys.collections, queryKeys.profiles);
}

/** Removes a look that the viewer can no longer see. */
export async function removeCachedLook(lookId: string): Promise<void> {
  removeFeedLooks((look) => look.id === lookId);
  queryClient.removeQueries({ queryKey: queryKeys.look(lookId) });
  await refreshLookLists();
}
