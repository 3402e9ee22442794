import type { StorageContext } from '../context.js';
import type { Database } from '../database/connection.js';
import { isUniqueViolation } from '../database/errors.js';
import { ApiError, NotFoundError } from '../http/errors.js';
import { attachMedia, deleteMedia } from '../media/service.js';
import { getCurrentUser } from './queries.js';
import type { UpdateProfileRequest } from './schemas.js';

/** Returns the path of the avatar that is no longer used, if there is one. */
async function replaceAvatar(transaction: Database, userId: string, mediaId: string | null) {
  const previousAvatar = await transaction
    .selectFrom('users')
    .innerJoin('media', 'media.path', 'users.avatarPath')
    .select(['media.id', 'media.path'])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  // A retried request names the avatar that its first attempt attached.
  if (previousAvatar?.id === mediaId) return null;

  const avatar =
    mediaId === null
      ? null
      : await attachMedia(transaction, { mediaId, ownerId: userId, kind: 'avatar' });
  await transaction
    .updateTable('users')
    .set({ avatarPath: avatar?.path ?? null })
    .where('id', '=', userId)
    .execute();
  return previousAvatar?.path ?? null;
}

async function updateProfileText(
  transaction: Database,
  userId: string,
  { handle, displayName, bio }: UpdateProfileRequest,
) {
  try {
    await transaction
      .updateTable('users')
      .set({ handle, displayName, bio })
      .where('id', '=', userId)
      .where('status', '<>', 'deleted')
      .returning('id')
      .executeTakeFirstOrThrow(() => new NotFoundError('User', userId));
  } catch (error) {
    if (!isUniqueViolation(error, 'users_handle_key')) throw error;
    throw new ApiError(409, 'handle_taken', `handle ${handle} belongs to another user`, {
      fields: { handle: 'This handle is taken' },
    });
  }
}

export async function updateProfile(
  context: StorageContext,
  userId: string,
  profile: UpdateProfileRequest,
) {
  const unusedAvatarPath = await context.db.transaction().execute(async (transaction) => {
    await updateProfileText(transaction, userId, profile);
    if (profile.avatarMediaId === undefined) return null;
    return replaceAvatar(transaction, userId, profile.avatarMediaId);
  });
  await deleteMedia(context, [unusedAvatarPath]);
  return getCurrentUser(context.db, userId);
}
