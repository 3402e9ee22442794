import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { getPage, type PageQuery } from '../http/pagination.js';
import { userSummaryColumns } from '../users/selections.js';
import { isUserVisible } from '../visibility/conditions.js';
import { assertUserVisible } from '../visibility/queries.js';

const RELATION_COLUMNS = {
  followers: { subjectId: 'follows.followeeId', listedId: 'follows.followerId' },
  following: { subjectId: 'follows.followerId', listedId: 'follows.followeeId' },
} as const;

type FollowList = { userId: string; relation: keyof typeof RELATION_COLUMNS };

/** Every user whom the viewer may see, in the shape of a ListedUser. */
export function selectListedUsers(db: Database, viewerId: string) {
  // A scalar subquery is one index lookup per row; EXISTS can hash all of the viewer's follows.
  const isFollowing = sql<boolean>`coalesce((
    select true from follows as own where own.follower_id = ${viewerId} and own.followee_id = users.id
  ), false)`;
  return db
    .selectFrom('users')
    .select(userSummaryColumns)
    .select(isFollowing.as('isFollowing'))
    .where(isUserVisible(viewerId));
}

export async function getFollowPage(
  db: Database,
  viewerId: string,
  { userId, relation }: FollowList,
  page: PageQuery,
) {
  await assertUserVisible(db, viewerId, userId);
  const { subjectId, listedId } = RELATION_COLUMNS[relation];
  const query = selectListedUsers(db, viewerId)
    .innerJoin('follows', listedId, 'users.id')
    .where(subjectId, '=', userId);
  return getPage(query, { time: 'follows.createdAt', id: listedId }, page);
}
