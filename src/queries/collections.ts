import { useQuery } from '@tanstack/react-query';

import { usePendingActions } from '../hooks/usePendingActions';
import { getCollections } from '../services/api/collectionsApi';
import { queryKeys } from '../services/queryKeys';
import type { Look } from '../types/api.generated';
import { applyActionToCollection } from '../utils/collections';
import { useScreenQuery } from './useScreenQuery';

const collectionsQuery = { queryKey: queryKeys.collections, queryFn: getCollections };

/** Loads the viewer's collections, with queued saves applied to their counts. */
export function useCollections() {
  const saveActions = usePendingActions((action) => action.type === 'save');
  return useScreenQuery({
    ...collectionsQuery,
    select: (list) => ({
      ...list,
      items: list.items.map((item) => saveActions.reduce(applyActionToCollection, item)),
    }),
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
