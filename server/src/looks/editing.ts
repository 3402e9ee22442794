import type { StorageContext } from '../context.js';
import type { Database } from '../database/connection.js';
import { InvalidInputError } from '../http/errors.js';
import { deleteMedia } from '../media/service.js';
import { replacePhotoTags } from '../tags/service.js';
import { lockVisibleLook } from '../visibility/queries.js';
import { assertLookCreator } from './permissions.js';
import { getLook } from './queries.js';
import type { UpdateLookRequest } from './schemas.js';

export function updateLook(
  db: Database,
  userId: string,
  lookId: string,
  { caption, photos }: UpdateLookRequest,
) {
  return db.transaction().execute(async (transaction) => {
    assertLookCreator(await lockVisibleLook(transaction, userId, lookId), userId);
    if (caption !== undefined) {
      await transaction.updateTable('looks').set({ caption }).where('id', '=', lookId).execute();
    }

    const storedPhotos = await transaction
      .selectFrom('lookMedia')
      .select('id')
      .where('lookId', '=', lookId)
      .execute();
    for (const [photoIndex, photo] of photos.entries()) {
      if (!storedPhotos.some(({ id }) => id === photo.id)) {
        throw new InvalidInputError({
          [`photos.${photoIndex}.id`]: "This photo isn't part of the look",
        });
      }
      await replacePhotoTags(transaction, photo.id, photo.tags);
    }
    return getLook(transaction, userId, lookId);
  });
}

/** Returns the paths of the media that the look and its comments used. */
async function deleteLookContent(transaction: Database, lookId: string) {
  // The emptied row stays, because deleted looks count towards the daily limit.
  await transaction
    .updateTable('looks')
    .set({ status: 'deleted', hiddenReason: null, caption: '' })
    .where('id', '=', lookId)
    .execute();
  await transaction.deleteFrom('votes').where('lookId', '=', lookId).execute();
  await transaction.deleteFrom('collectionItems').where('lookId', '=', lookId).execute();
  const photos = await transaction
    .deleteFrom('lookMedia')
    .where('lookId', '=', lookId)
    .returning('path')
    .execute();
  const comments = await transaction
    .deleteFrom('comments')
    .where('lookId', '=', lookId)
    .returning('audioPath as path')
    .execute();
  return [...photos, ...comments].map(({ path }) => path);
}

/** Succeeds again when the creator repeats it. */
export async function deleteLook(context: StorageContext, userId: string, lookId: string) {
  const deletedLook = await context.db
    .selectFrom('looks')
    .select('id')
    .where((eb) => eb.and({ id: lookId, creatorId: userId, status: 'deleted' }))
    .executeTakeFirst();
  if (deletedLook) return;

  const mediaPaths = await context.db.transaction().execute(async (transaction) => {
    assertLookCreator(await lockVisibleLook(transaction, userId, lookId), userId);
    return deleteLookContent(transaction, lookId);
  });
  await deleteMedia(context, mediaPaths);
}
