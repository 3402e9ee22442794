import { useQuery } from '@tanstack/react-query';

import { usePendingActions, usePendingThingCount } from '../hooks/usePendingActions';
import { getCollections } from '../services/api/collectionsApi';
import { queryKeys } from '../services/queryKeys';
import type { Look } from '../types/api.generated';
import { applyActionsToCollections } from '../utils/collections';
import { useScreenQuery } from './useScreenQuery';

const collectionsQuery = { queryKey: queryKeys.collections, queryFn: getCollections };

/** Loads the viewer's collections, with queued saves and votes applied to their counts. */
export function useCollections() {
  const saveActions = usePendingActions((action) => action.type === 'save');
  const addedThingCount = usePendingThingCount();
  return useScreenQuery({
    ...collectionsQuery,
    select: (list) => applyActionsToCollections(list, saveActions, addedThingCount),
  });
}

/**
 * Whether the look is in a collection that still exists. It also loads the collections if the
 * device has none stored, so that the picker can later open offline.
 */
export function useIsLookSaved({ viewerCollectionIds }: Look): boolean {
  const { data: isSaved } = useQuery({
    ...collectionsQuery,
    // An enabled query would be refetched after every vote.
    enabled: (query) => query.state.data === undefined,
    select: ({ items }) => items.some(({ id }) => viewerCollectionIds.includes(id)),
  });
  return isSaved ?? viewerCollectionIds.length > 0;
}
