import { hasErrorCode } from '../services/api/apiError';
import {
  createCollection,
  deleteCollection,
  renameCollection,
} from '../services/api/collectionsApi';
import { queryClient, refreshQueries } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import type { Collection, CollectionList } from '../types/api.generated';

function updateCachedCollections(update: (collections: Collection[]) => Collection[]): void {
  queryClient.setQueryData<CollectionList>(
    queryKeys.collections,
    (list) => list && { ...list, items: update(list.items) },
  );
  void refreshQueries(queryKeys.collections);
}

export async function addCollection(name: string): Promise<Collection> {
  try {
    const collection = await createCollection(name);
    // "Saved" is first, and the newest collection follows it.
    updateCachedCollections((items) => [...items.slice(0, 1), collection, ...items.slice(1)]);
    return collection;
  } catch (error) {
    // A request whose response was lost has still created the collection.
    void refreshQueries(queryKeys.collections);
    throw error;
  }
}

export async function changeCollectionName(
  collectionId: string,
  name: string,
): Promise<Collection> {
  const collection = await renameCollection(collectionId, name);
  updateCachedCollections((items) =>
    items.map((item) => (item.id === collectionId ? collection : item)),
  );
  return collection;
}

export async function removeCollection(collectionId: string): Promise<void> {
  try {
    await deleteCollection(collectionId);
  } catch (error) {
    // An earlier attempt, or another device, has already deleted it.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  updateCachedCollections((items) => items.filter(({ id }) => id !== collectionId));
}
