import type { Database } from '../database/connection.js';
import type { TagEventKind } from '../database/types.generated.js';
import { NotFoundError } from '../http/errors.js';
import { assertLookCreator } from '../looks/permissions.js';
import { isLookVisible } from '../visibility/conditions.js';
import { requireVisibleLook } from '../visibility/queries.js';
import type { TagInput } from './schemas.js';

/** Makes `tags` the photo's tags. A tag that names one of the photo's tags keeps its id and events. */
export async function replacePhotoTags(transaction: Database, mediaId: string, tags: TagInput[]) {
  const storedTags = await transaction
    .selectFrom('productTags')
    .select('id')
    .where('mediaId', '=', mediaId)
    .execute();
  const removedTagIds = new Set(storedTags.map((tag) => tag.id));

  const newRows = [];
  for (const [position, { id, ...fields }] of tags.entries()) {
    if (id && removedTagIds.delete(id)) {
      await transaction
        .updateTable('productTags')
        .set({ ...fields, position })
        .where('id', '=', id)
        .execute();
    } else {
      newRows.push({ ...fields, mediaId, position });
    }
  }

  if (newRows.length > 0) await transaction.insertInto('productTags').values(newRows).execute();
  if (removedTagIds.size > 0) {
    await transaction
      .deleteFrom('productTags')
      .where('id', 'in', [...removedTagIds])
      .execute();
  }
}

/** A creator's taps on their own tags are not recorded. */
export async function recordTagEvent(
  db: Database,
  userId: string,
  tagId: string,
  kind: TagEventKind,
) {
  const look = await db
    .selectFrom('productTags')
    .innerJoin('lookMedia', 'lookMedia.id', 'productTags.mediaId')
    .innerJoin('looks', 'looks.id', 'lookMedia.lookId')
    .select('looks.creatorId')
    .where('productTags.id', '=', tagId)
    .where(isLookVisible(userId))
    .executeTakeFirstOrThrow(() => new NotFoundError('Tag', tagId));
  if (look.creatorId === userId) return;

  await db
    .insertInto('tagEvents')
    .values({ tagId, userId, kind })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function getTagStats(db: Database, viewerId: string, lookId: string) {
  assertLookCreator(await requireVisibleLook(db, viewerId, lookId), viewerId);
  const items = await db
    .selectFrom('lookMedia')
    .innerJoin('productTags', 'productTags.mediaId', 'lookMedia.id')
    .select(['productTags.id as tagId', 'openCount', 'copyCount'])
    .where('lookMedia.lookId', '=', lookId)
    .orderBy('lookMedia.position')
    .orderBy('productTags.position')
    .execute();
  return { items };
}
