import type { Database } from '../database/connection.js';
import { isUniqueViolation } from '../database/errors.js';
import { ApiError, InvalidInputError } from '../http/errors.js';
import { lockUsers } from '../users/queries.js';
import { lockVisibleLook } from '../visibility/queries.js';
import { getCollection, requireOwnCollection } from './queries.js';

const MAX_COLLECTION_COUNT = 100;

type CollectionItem = { collectionId: string; lookId: string };

function rethrowNameConflict(error: unknown, name: string): never {
  if (!isUniqueViolation(error, 'collections_name_key')) throw error;
  throw new ApiError(409, 'collection_name_taken', `name ${name} belongs to another collection`, {
    fields: { name: 'You already have a collection with this name' },
  });
}

async function assertBelowCollectionLimit(transaction: Database, ownerId: string) {
  await lockUsers(transaction, [ownerId]);
  const collections = await transaction
    .selectFrom('collections')
    .select('id')
    .where('ownerId', '=', ownerId)
    .execute();
  if (collections.length >= MAX_COLLECTION_COUNT) {
    throw new InvalidInputError({
      name: `You can have up to ${MAX_COLLECTION_COUNT} collections. Delete one first`,
    });
  }
}

async function assertCollectionEditable(db: Database, ownerId: string, collectionId: string) {
  const { isDefault } = await requireOwnCollection(db, ownerId, collectionId);
  if (isDefault) {
    throw new ApiError(403, 'collection_read_only', `Collection ${collectionId} is the default`);
  }
}

export function createCollection(db: Database, ownerId: string, name: string) {
  return db.transaction().execute(async (transaction) => {
    await assertBelowCollectionLimit(transaction, ownerId);
    const { id } = await transaction
      .insertInto('collections')
      .values({ ownerId, name })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch((error: unknown) => rethrowNameConflict(error, name));
    return getCollection(transaction, ownerId, id);
  });
}

export async function renameCollection(
  db: Database,
  ownerId: string,
  collectionId: string,
  name: string,
) {
  await assertCollectionEditable(db, ownerId, collectionId);
  await db
    .updateTable('collections')
    .set({ name })
    .where('id', '=', collectionId)
    .execute()
    .catch((error: unknown) => rethrowNameConflict(error, name));
  return getCollection(db, ownerId, collectionId);
}

export async function deleteCollection(db: Database, ownerId: string, collectionId: string) {
  await assertCollectionEditable(db, ownerId, collectionId);
  await db.deleteFrom('collections').where('id', '=', collectionId).execute();
}

export async function saveLook(transaction: Database, ownerId: string, item: CollectionItem) {
  await requireOwnCollection(transaction, ownerId, item.collectionId);
  await lockVisibleLook(transaction, ownerId, item.lookId);
  await transaction
    .insertInto('collectionItems')
    .values(item)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Succeeds when the item is absent, also because its look or collection was deleted. */
export async function unsaveLook(transaction: Database, ownerId: string, item: CollectionItem) {
  await transaction
    .deleteFrom('collectionItems')
    .using('collections')
    .whereRef('collections.id', '=', 'collectionItems.collectionId')
    .where((eb) => eb.and({ ...item, ownerId }))
    .execute();
}
