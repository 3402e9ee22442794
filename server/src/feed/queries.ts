import { sql, type Expression } from 'kysely';
import type { DatabaseConnection } from '../database/connection.js';
import { executePreparedQuery } from '../database/preparedQueries.js';
import { getLookColumns } from '../looks/selections.js';
import { isUserVisible } from '../visibility/conditions.js';
import type { FeedQuery } from './schemas.js';

/** How many looks beyond the page For You considers for a boost. */
const EXTRA_CANDIDATE_COUNT = 20;
const RECENT_THING_COUNT = 20;
// A boost of 1 equals one week of recency.
const FOLLOWED_CREATOR_BOOST = 0.3;
const RECENT_THING_BOOST = 0.15;

type FeedFilter = { viewerId: Expression<string>; excludedLookIds: Expression<string[]> };
type RankedLook = { id: string; sortKey: unknown };

function isLookEligible({ viewerId, excludedLookIds }: FeedFilter) {
  // unnest(array(...)) makes PostgreSQL hash the ids once, however many votes the viewer has.
  return sql`
    looks.status = 'published'
    and looks.creator_id <> ${viewerId}
    and looks.id not in (select unnest(
      ${excludedLookIds}::uuid[]
      || array(select look_id from votes where user_id = ${viewerId})
      || array(select target_id from reports where reporter_id = ${viewerId} and target_type = 'look')
    ))
    and ${isUserVisible(viewerId, 'looks.creatorId')}`;
}

function rankForYouLooks(filter: FeedFilter, limit: number) {
  const { viewerId } = filter;
  const isFollowed = sql`coalesce((
    select true from follows where follower_id = ${viewerId} and followee_id = candidate.creator_id
  ), false)`;
  const hasRecentThing = sql`candidate.creator_id = any(array(
    select (select creator_id from looks where looks.id = votes.look_id)
    from votes where user_id = ${viewerId} and value = 'thing'
    order by created_at desc limit ${sql.lit(RECENT_THING_COUNT)}
  ))`;

  return sql<RankedLook>`(
    select candidate.id, candidate.feed_score
      + (${isFollowed})::integer * ${sql.lit(FOLLOWED_CREATOR_BOOST)}
      + (${hasRecentThing})::integer * ${sql.lit(RECENT_THING_BOOST)} as sort_key
    from (
      select id, creator_id, feed_score from looks
      where ${isLookEligible(filter)}
      order by feed_score desc limit ${sql.lit(limit + EXTRA_CANDIDATE_COUNT)}
    ) as candidate
    order by sort_key desc limit ${sql.lit(limit)}
  )`;
}

function rankFollowingLooks(filter: FeedFilter, limit: number) {
  const { viewerId } = filter;
  return sql<RankedLook>`(
    select candidate.id, candidate.created_at as sort_key
    from follows cross join lateral (
      select id, created_at from looks
      where looks.creator_id = follows.followee_id and ${isLookEligible(filter)}
      order by created_at desc limit ${sql.lit(limit)}
    ) as candidate
    where follows.follower_id = ${viewerId}
    order by sort_key desc limit ${sql.lit(limit)}
  )`;
}

/** Ranks the looks and loads the page's creators, photos and tags in one statement. */
export async function getFeedPage(
  { pool, db }: DatabaseConnection,
  viewerId: string,
  { mode, limit, excludedLookIds }: FeedQuery,
) {
  const items = await executePreparedQuery(pool, {
    name: `getFeedPage ${mode} ${limit}`,
    values: { viewerId, excludedLookIds },
    build(getPlaceholder) {
      const filter = {
        viewerId: getPlaceholder('viewerId'),
        excludedLookIds: getPlaceholder('excludedLookIds'),
      };
      const rankLooks = mode === 'for_you' ? rankForYouLooks : rankFollowingLooks;
      return db
        .selectFrom(rankLooks(filter, limit).as('page'))
        .innerJoin('looks', 'looks.id', 'page.id')
        .select(getLookColumns(filter.viewerId))
        .orderBy('page.sortKey', 'desc');
    },
  });
  return { items };
}
