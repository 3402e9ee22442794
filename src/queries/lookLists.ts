import { usePendingActions } from '../hooks/usePendingActions';
import { getCollectionLooks, getThingLooks } from '../services/api/collectionsApi';
import { getUserLooks } from '../services/api/usersApi';
import { queryKeys } from '../services/queryKeys';
import { findCachedLook } from '../stores/lookCache';
import type { Look } from '../types/api.generated';
import { applyActionToLook } from '../utils/queuedActions';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

/** Applies the queued votes and saves, which can also add looks to the list or remove them. */
function useListWithPendingActions(
  query: PagedQuery<Look>,
  isListed: (look: Look) => boolean,
): PagedQuery<Look> {
  const actions = usePendingActions((action) => action.type !== 'follow');
  if (!query.data || actions.length === 0) return query;

  const unlistedIds = new Set(
    actions.flatMap((action) => ('lookId' in action ? action.lookId : [])),
  );
  query.data.forEach((look) => unlistedIds.delete(look.id));
  const unlistedLooks = [...unlistedIds].reverse().flatMap((id) => findCachedLook(id) ?? []);

  const data = [...unlistedLooks, ...query.data]
    .map((look) => actions.reduce(applyActionToLook, look))
    .filter(isListed);
  return { ...query, data };
}

export function useUserLooks(userId: string) {
  return usePagedQuery(queryKeys.userLooks(userId), (cursor) => getUserLooks(userId, cursor));
}

export function useCollectionLooks(collectionId: string) {
  const query = usePagedQuery(queryKeys.collectionLooks(collectionId), (cursor) =>
    getCollectionLooks(collectionId, cursor),
  );
  return useListWithPendingActions(query, (look) =>
    look.viewerCollectionIds.includes(collectionId),
  );
}

export function useThingLooks() {
  const query = usePagedQuery(queryKeys.thingLooks, getThingLooks);
  return useListWithPendingActions(query, (look) => look.viewerVote === 'thing');
}
