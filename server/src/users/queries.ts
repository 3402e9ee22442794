import { sql, type NotNull } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../database/connection.js';
import { NotFoundError } from '../http/errors.js';
import { selectMediaUrl } from '../media/urls.js';
import {
  isBlockedByViewer,
  isLookStatusVisible,
  isProfileVisible,
} from '../visibility/conditions.js';
import { userSummaryColumns } from './selections.js';

/** Serialises transactions that concern these users. Locking in id order prevents deadlocks. */
export async function lockUsers(transaction: Database, userIds: string[]) {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function getCurrentUser(db: Database, userId: string) {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'handle', 'displayName', 'bio', 'role', 'status'])
    .select((eb) => [
      selectMediaUrl('users.avatarPath').as('avatarUrl'),
      sql<boolean>`password_hash is not null`.as('hasPassword'),
      jsonBuildObject({
        messages: eb.ref('notifyMessages'),
        comments: eb.ref('notifyComments'),
        followers: eb.ref('notifyFollowers'),
      }).as('notificationSettings'),
    ])
    .where('id', '=', userId)
    .where('email', 'is not', null)
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirstOrThrow(() => new NotFoundError('User', userId));
}

export function getProfile(db: Database, viewerId: string, userId: string) {
  const lookTotals = db
    .selectFrom('looks')
    .select([
      sql<number>`count(*)::integer`.as('lookCount'),
      sql<number>`coalesce(sum(thing_count) filter (where status = 'published'), 0)::integer`.as(
        'thingScore',
      ),
    ])
    .where('creatorId', '=', userId)
    .where(isLookStatusVisible(viewerId));
  const rank = db
    .selectFrom('scoreSnapshots')
    .select('rank')
    .where('creatorId', '=', userId)
    .where('period', '=', 'alltime');
  const follow = db
    .selectFrom('follows')
    .select('followeeId')
    .where('followerId', '=', viewerId)
    .where('followeeId', '=', userId);

  return db
    .selectFrom(['users', lookTotals.as('lookTotals')])
    .select(userSummaryColumns)
    .select(['bio', 'followerCount', 'followingCount', 'lookCount', 'thingScore'])
    .select([
      rank.as('rank'),
      sql<boolean>`exists ${follow}`.as('isFollowing'),
      isBlockedByViewer(viewerId).as('isBlocked'),
    ])
    .where('users.id', '=', userId)
    .where(isProfileVisible(viewerId))
    .executeTakeFirstOrThrow(() => new NotFoundError('User', userId));
}

/** The viewer's own handle counts as available. */
export async function isHandleAvailable(db: Database, viewerId: string, handle: string) {
  const owner = await db
    .selectFrom('users')
    .select('id')
    .where('handle', '=', handle)
    .executeTakeFirst();
  return !owner || owner.id === viewerId;
}

export function grantModeratorRole(db: Database, email: string) {
  return db
    .updateTable('users')
    .set({ role: 'moderator' })
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirst();
}
