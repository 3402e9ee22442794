import { z } from 'zod';

import type { Collection, CollectionList } from '../types/api.generated';
import { formatQuantity } from './format';
import type { QueuedAction } from './queuedActions';
import { createTextSchema } from './text';

export const MAX_COLLECTION_NAME_LENGTH = 40;

/** The server stops counting a collection's looks after this many. */
const MAX_EXACT_LOOK_COUNT = 999;

export const collectionFormSchema = z.object({
  name: createTextSchema(MAX_COLLECTION_NAME_LENGTH).min(1, 'Enter a name'),
});

export function formatLookCount(lookCount: number): string {
  if (lookCount > MAX_EXACT_LOOK_COUNT) return `${MAX_EXACT_LOOK_COUNT}+ looks`;
  return formatQuantity(lookCount, 'look');
}

/** A save is queued only when it changes the state, so each one moves the count by one. */
function applyActionToCollection(collection: Collection, action: QueuedAction): Collection {
  if (action.type !== 'save' || action.collectionId !== collection.id) return collection;
  const countChange = action.isSaved ? 1 : -1;
  return { ...collection, lookCount: Math.max(collection.lookCount + countChange, 0) };
}

/** Returns the collections with the look counts that they will have after `actions`. */
export function applyActionsToCollections(
  list: CollectionList,
  actions: QueuedAction[],
  addedThingCount: number,
): CollectionList {
  return {
    ...list,
    items: list.items.map((collection) => actions.reduce(applyActionToCollection, collection)),
    thingLooks: { ...list.thingLooks, lookCount: list.thingLooks.lookCount + addedThingCount },
  };
}

/** Returns the confirmation for a look that is now in exactly these collections. */
export function getSaveConfirmation(collections: Collection[]): string {
  const [collection] = collections;
  if (!collection) return 'Removed from your collections';
  if (collections.length > 1) return `Saved to ${collections.length} collections`;
  return collection.isDefault ? 'Look saved' : `Saved to ${collection.name}`;
}
