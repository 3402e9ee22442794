import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { initialFeedScore } from '../feed/feedScore.js';
import { ApiError } from '../http/errors.js';
import { attachMedia } from '../media/service.js';
import { replacePhotoTags } from '../tags/service.js';
import { lockUsers } from '../users/queries.js';
import { getLook } from './queries.js';
import type { CreateLookRequest } from './schemas.js';

const MAX_LOOKS_PER_DAY = 20;
const PHOTO_COLUMNS = ['id', 'path', 'thumbnailPath', 'thumbhash', 'width', 'height'] as const;

/** The window is rolling, and deleted looks count. */
async function assertBelowDailyLimit(transaction: Database, creatorId: string) {
  const windowStart = sql<Date>`(now() - interval '24 hours')`;
  const limitingLook = await transaction
    .selectFrom('looks')
    .select(
      sql<number>`ceil(extract(epoch from created_at - ${windowStart}))::integer`.as(
        'retryAfterSec',
      ),
    )
    .where('creatorId', '=', creatorId)
    .where('createdAt', '>', windowStart)
    .orderBy('createdAt', 'desc')
    .offset(MAX_LOOKS_PER_DAY - 1)
    .limit(1)
    .executeTakeFirst();
  if (limitingLook) {
    throw new ApiError(
      429,
      'look_limit_reached',
      `A user can publish at most ${MAX_LOOKS_PER_DAY} looks in 24 hours`,
      { retryAfterSec: limitingLook.retryAfterSec },
    );
  }
}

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
      await assertBelowDailyLimit(transaction, creatorId);
      await insertLook(transaction, creatorId, request);
    }
    return getLook(transaction, creatorId, request.id);
  });
}
