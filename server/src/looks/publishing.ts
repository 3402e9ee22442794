import { secondsInDay } from 'date-fns/constants';
import type { Database } from '../database/connection.js';
import { initialFeedScore } from '../feed/feedScore.js';
import { ApiError } from '../http/errors.js';
import { assertBelowRollingLimit } from '../http/rollingLimit.js';
import { attachMedia } from '../media/service.js';
import { replacePhotoTags } from '../tags/service.js';
import { lockUsers } from '../users/queries.js';
import { getLook } from './queries.js';
import type { CreateLookRequest } from './schemas.js';

const LOOK_LIMIT = {
  maxCount: 20,
  windowSec: secondsInDay,
  errorCode: 'look_limit_reached',
} as const;
const PHOTO_COLUMNS = ['id', 'path', 'thumbnailPath', 'thumbhash', 'width', 'height'] as const;

async function insertLook(
  transaction: Database,
  creatorId: string,
  { id, caption, photos }: CreateLookRequest,
) {
  await transaction
    .insertInto('looks')
    .values({ id, creatorId, caption, feedScore: initialFeedScore })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError(409, 'id_conflict', `id ${id} is already in use`));

  for (const [position, { mediaId, tags }] of photos.entries()) {
    await attachMedia(transaction, { mediaId, ownerId: creatorId, kind: 'photo' });
    const photoRow = transaction
      .selectFrom('media')
      .select((eb) => [...PHOTO_COLUMNS, eb.val(id).as('lookId'), eb.val(position).as('position')])
      .where('id', '=', mediaId);
    await transaction
      .insertInto('lookMedia')
      .columns([...PHOTO_COLUMNS, 'lookId', 'position'])
      .expression(photoRow)
      .execute();
    await replacePhotoTags(transaction, mediaId, tags);
  }
}

/** Repeating a request returns the look that the first one published. */
export function publishLook(db: Database, creatorId: string, request: CreateLookRequest) {
  return db.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [creatorId]);
    const publishedLook = await transaction
      .selectFrom('looks')
      .select('id')
      .where('id', '=', request.id)
      .where('creatorId', '=', creatorId)
      .executeTakeFirst();

    if (!publishedLook) {
      // Deleted looks count too.
      await assertBelowRollingLimit(
        transaction.selectFrom('looks').where('creatorId', '=', creatorId),
        LOOK_LIMIT,
      );
      await insertLook(transaction, creatorId, request);
    }
    return getLook(transaction, creatorId, request.id);
  });
}
