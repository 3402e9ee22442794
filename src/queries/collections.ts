import { useMutation, useQuery } from '@tanstack/react-query';

import { usePendingActions } from '../hooks/usePendingActions';
import { hasErrorCode } from '../services/api/apiError';
import {
  createCollection,
  deleteCollection,
  getCollections,
  renameCollection,
} from '../services/api/collectionsApi';
import { queryClient, refreshQueries } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import type { Collection, CollectionList, Look } from '../types/api.generated';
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

/** Renames `collection`, or creates a collection when there is none. */
export function useCollectionNameMutation(collection: Collection | undefined) {
  return useMutation({
    mutationFn: (name: string) =>
      collection ? renameCollection(collection.id, name) : createCollection(name),
    onSuccess: () => refreshQueries(queryKeys.collections),
    // A request whose response was lost has still changed the list.
    onError: () => void refreshQueries(queryKeys.collections),
  });
}

export async function removeCollection(collectionId: string): Promise<void> {
  try {
    await deleteCollection(collectionId);
  } catch (error) {
    // An earlier attempt, or another device, has already deleted it.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  queryClient.setQueryData<CollectionList>(
    queryKeys.collections,
    (list) => list && { ...list, items: list.items.filter(({ id }) => id !== collectionId) },
  );
}
