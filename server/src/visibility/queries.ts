import type { Database } from '../database/connection.js';
import { NotFoundError } from '../http/errors.js';
import { isBlockedWith, isLookVisible, isProfileVisible, isUserVisible } from './conditions.js';

function selectUserId(db: Database, userId: string) {
  return db.selectFrom('users').select('id').where('id', '=', userId);
}

export async function areUsersBlocked(db: Database, viewerId: string, userId: string) {
  const user = await selectUserId(db, userId)
    .where(isBlockedWith(viewerId, 'users.id'))
    .executeTakeFirst();
  return user !== undefined;
}

export async function assertUserVisible(db: Database, viewerId: string, userId: string) {
  await selectUserId(db, userId)
    .where(isUserVisible(viewerId))
    .executeTakeFirstOrThrow(() => new NotFoundError('User', userId));
}

export async function assertProfileVisible(db: Database, viewerId: string, userId: string) {
  await selectUserId(db, userId)
    .where(isProfileVisible(viewerId))
    .executeTakeFirstOrThrow(() => new NotFoundError('User', userId));
}

function selectVisibleLook(db: Database, viewerId: string, lookId: string) {
  return db
    .selectFrom('looks')
    .select(['id', 'creatorId', 'status'])
    .where('id', '=', lookId)
    .where(isLookVisible(viewerId));
}

/** Returns the look's creator and status, or throws a 404. */
export function requireVisibleLook(db: Database, viewerId: string, lookId: string) {
  return selectVisibleLook(db, viewerId, lookId).executeTakeFirstOrThrow(
    () => new NotFoundError('Look', lookId),
  );
}

/** Like `requireVisibleLook`, and the look cannot be deleted or hidden until the commit. */
export function lockVisibleLook(transaction: Database, viewerId: string, lookId: string) {
  return selectVisibleLook(transaction, viewerId, lookId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('Look', lookId));
}
