import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { selectListedUsers } from './queries.js';
import type { UserSearchQuery } from './schemas.js';

/** Bounds each source of candidates, so the cost of a search does not grow with the user count. */
const MAX_CANDIDATE_COUNT = 200;

const topCreatorIds = sql`array(
  select creator_id from score_snapshots
  where period = 'alltime' order by position limit ${MAX_CANDIDATE_COUNT}
)`;

/** The top creators, then those at the top of the feed who have no rank yet. */
function selectSuggestedUsers(db: Database, viewerId: string) {
  const feedCreatorIds = sql`array(
    select creator_id from looks
    where status = 'published' order by feed_score desc limit ${MAX_CANDIDATE_COUNT}
  )`;
  return selectListedUsers(db, viewerId)
    .where(sql<boolean>`users.id = any(${topCreatorIds} || ${feedCreatorIds})`)
    .orderBy(
      sql`(select position from score_snapshots where creator_id = users.id and period = 'alltime')`,
    );
}

/** The exact handle first, then followees, then by follower count. */
function selectMatchingUsers(db: Database, viewerId: string, query: string) {
  const prefix = sql`(select normalize_search_text(${query}))`;
  // A range has no wildcard characters, unlike LIKE. 1114111 is the last Unicode code point.
  const isTermMatching = sql`term >= ${prefix} and term < ${prefix} || chr(1114111)`;
  const firstMatchIds = sql`array(
    select user_id from user_search_terms
    where ${isTermMatching} order by term limit ${MAX_CANDIDATE_COUNT}
  )`;
  // A common prefix has more matches than the bound, so the likeliest users are checked directly.
  const likelyMatchIds = sql`array(
    select likely_id from unnest(
      array(select id from users where handle = ${prefix})
      || ${topCreatorIds}
      || array(
        select followee_id from follows
        where follower_id = ${viewerId} order by created_at desc limit ${MAX_CANDIDATE_COUNT}
      )
    ) as likely_id
    where (select bool_or(${isTermMatching}) from user_search_terms where user_id = likely_id)
  )`;
  return selectListedUsers(db, viewerId)
    .where(sql<boolean>`users.id = any(${firstMatchIds} || ${likelyMatchIds})`)
    .orderBy(sql`users.handle = ${prefix}`, 'desc')
    .orderBy('isFollowing', 'desc')
    .orderBy('users.followerCount', 'desc');
}

/** Returns the best matches as a single page, without the viewer. */
export async function searchUsers(
  db: Database,
  viewerId: string,
  { query, limit }: UserSearchQuery,
) {
  const users =
    query === '' ? selectSuggestedUsers(db, viewerId) : selectMatchingUsers(db, viewerId, query);
  const items = await users
    .where('users.id', '<>', viewerId)
    .orderBy('users.handle')
    .limit(limit)
    .execute();
  return { items, nextCursor: null };
}
