import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryClient, refreshQueries } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import type { Look, LookPage } from '../types/api.generated';
import { applyActionToLook, type QueuedAction } from '../utils/queuedActions';
import { removeFeedLooks, updateFeedLook, useFeedStore } from './feedStore';

type LookList = InfiniteData<LookPage>;

function getListedLooks(list: LookList | undefined): Look[] {
  return list?.pages.flatMap((page) => page.items) ?? [];
}

function getCachedLists() {
  return queryClient.getQueriesData<LookList>({ queryKey: queryKeys.lookLists });
}

function updateCachedList(
  queryKey: QueryKey,
  update: (looks: Look[], pageIndex: number) => Look[],
): void {
  const list = queryClient.getQueryData<LookList>(queryKey);
  if (!list) return;
  const pages = list.pages.map((page, index) => ({ ...page, items: update(page.items, index) }));
  // A local change does not make the rest of the list fresh.
  queryClient.setQueryData(queryKey, { ...list, pages }, { updatedAt: 0 });
}

/** Returns the copy of a look that its detail screen, a queued vote, a card or a grid holds. */
export function findCachedLook(lookId: string): Look | undefined {
  const hasId = (look: Look) => look.id === lookId;
  return (
    queryClient.getQueryData<Look>(queryKeys.look(lookId)) ??
    queryClient.getQueryData<Look>(queryKeys.swipedLook(lookId)) ??
    Object.values(useFeedStore.getState()).flat().find(hasId) ??
    getCachedLists()
      .flatMap(([, list]) => getListedLooks(list))
      .find(hasId)
  );
}

/** Applies `update` to a look on its detail screen, its feed card and its grid tiles. */
export function updateCachedLook(lookId: string, update: (look: Look) => Look): void {
  queryClient.setQueryData<Look>(queryKeys.look(lookId), (look) => look && update(look));
  updateFeedLook(lookId, update);
  for (const [queryKey, list] of getCachedLists()) {
    if (!getListedLooks(list).some(({ id }) => id === lookId)) continue;
    updateCachedList(queryKey, (looks) =>
      looks.map((look) => (look.id === lookId ? update(look) : look)),
    );
  }
}

/** Puts a look first in a cached grid, or takes it out. */
export function setListMembership(queryKey: QueryKey, look: Look, isListed: boolean): void {
  updateCachedList(queryKey, (looks, pageIndex) => {
    const otherLooks = looks.filter(({ id }) => id !== look.id);
    return isListed && pageIndex === 0 ? [look, ...otherLooks] : otherLooks;
  });
}

/** Returns the net number of THINGs that `actions` add to cached looks, or to one creator's. */
export function countAddedThings(actions: QueuedAction[], creatorId?: string): number {
  const lookIds = new Set(
    actions.flatMap((action) => (action.type === 'vote' ? action.lookId : [])),
  );
  return [...lookIds]
    .flatMap((lookId) => findCachedLook(lookId) ?? [])
    .filter((look) => creatorId === undefined || look.creator.id === creatorId)
    .map((look) => actions.reduce(applyActionToLook, look).thingCount - look.thingCount)
    .reduce((total, countChange) => total + countChange, 0);
}

/** Refreshes every grid, cover and figure that publishing, editing or removing a look changes. */
export async function refreshLookLists(): Promise<void> {
  await refreshQueries(queryKeys.lookLists, queryKeys.collections, queryKeys.profiles);
}

/** Removes a look that the viewer can no longer see, and with it its unread comments. */
export async function removeCachedLook(lookId: string): Promise<void> {
  removeFeedLooks((look) => look.id === lookId);
  queryClient.removeQueries({ queryKey: queryKeys.look(lookId) });
  await Promise.all([refreshLookLists(), refreshQueries(queryKeys.unreadCounts)]);
}
