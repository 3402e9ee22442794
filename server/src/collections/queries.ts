import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection.js';
import { NotFoundError } from '../http/errors.js';
import { getPage, type PageQuery } from '../http/pagination.js';
import { selectVisibleLooks } from '../looks/queries.js';
import { selectMediaUrl } from '../media/urls.js';
import { isLookVisible } from '../visibility/conditions.js';
import { MAX_REPORTED_LOOK_COUNT, type CoverPhoto } from './schemas.js';

const COVER_PHOTO_COUNT = 3;

/** The columns of a CollectionPreview. `entries` selects `look_id` and `added_at`. */
function getPreviewColumns(viewerId: string, entries: RawBuilder<unknown>) {
  const selectNewestEntries = (limit: number) => sql`(
    select look_id, added_at from (${entries}) as entry
    where (select ${isLookVisible(viewerId)} from looks where looks.id = entry.look_id)
    order by added_at desc, look_id desc limit ${limit}
  )`;
  const lookCount = sql<number>`(
    select count(*)::integer from ${selectNewestEntries(MAX_REPORTED_LOOK_COUNT)} as counted
  )`;
  const coverPhotos = sql<CoverPhoto[]>`to_json(array(
    select json_build_object(
      'thumbnailUrl', ${selectMediaUrl('photo.thumbnailPath')}, 'thumbhash', photo.thumbhash
    )
    from ${selectNewestEntries(COVER_PHOTO_COUNT)} as cover
    join look_media as photo on photo.look_id = cover.look_id and photo.position = 0
    order by cover.added_at desc, cover.look_id desc
  ))`;
  return [lookCount.as('lookCount'), coverPhotos.as('coverPhotos')] as const;
}

function selectCollections(db: Database, ownerId: string) {
  const items = sql`select look_id, added_at from collection_items where collection_id = collections.id`;
  return db
    .selectFrom('collections')
    .select(['id', 'name', 'isDefault'])
    .select(getPreviewColumns(ownerId, items))
    .where('ownerId', '=', ownerId);
}

export function getCollection(db: Database, ownerId: string, collectionId: string) {
  return selectCollections(db, ownerId)
    .where('id', '=', collectionId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Collection', collectionId));
}

/** The list is not paged, because the app needs all of it to save offline. */
export async function listCollections(db: Database, ownerId: string) {
  const thingVotes = sql`
    select look_id, created_at as added_at from votes where user_id = ${ownerId} and value = 'thing'`;
  const [items, thingLooks] = await Promise.all([
    selectCollections(db, ownerId)
      .orderBy('isDefault', 'desc')
      .orderBy('createdAt', 'desc')
      .orderBy('id')
      .execute(),
    db.selectNoFrom(getPreviewColumns(ownerId, thingVotes)).executeTakeFirstOrThrow(),
  ]);
  return { items, thingLooks };
}

/** Throws a 404 for another user's collection. In a transaction, it also prevents deletion. */
export function requireOwnCollection(db: Database, ownerId: string, collectionId: string) {
  return db
    .selectFrom('collections')
    .select('isDefault')
    .where((eb) => eb.and({ id: collectionId, ownerId }))
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new NotFoundError('Collection', collectionId));
}

export async function getCollectionLookPage(
  db: Database,
  ownerId: string,
  collectionId: string,
  page: PageQuery,
) {
  await requireOwnCollection(db, ownerId, collectionId);
  const query = selectVisibleLooks(db, ownerId)
    .innerJoin('collectionItems', 'collectionItems.lookId', 'looks.id')
    .where('collectionItems.collectionId', '=', collectionId);
  return getPage(query, { time: 'collectionItems.addedAt', id: 'collectionItems.lookId' }, page);
}

export function getThingLookPage(db: Database, viewerId: string, page: PageQuery) {
  const query = selectVisibleLooks(db, viewerId)
    .innerJoin('votes', 'votes.lookId', 'looks.id')
    .where('votes.userId', '=', viewerId)
    .where('votes.value', '=', 'thing');
  return getPage(query, { time: 'votes.createdAt', id: 'votes.lookId' }, page);
}
