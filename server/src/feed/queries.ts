import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { getLookColumns } from '../looks/selections.js';
import { isUserVisible } from '../visibility/conditions.js';
import type { FeedQuery } from './schemas.js';

/** How many looks beyond the page For You considers for a boost. */
const EXTRA_CANDIDATE_COUNT = 20;
const RECENT_THING_COUNT = 20;
// A boost of 1 equals one week of recency.
const FOLLOWED_CREATOR_BOOST = 0.3;
const RECENT_THING_BOOST = 0.15;

type RankedLook = { id: string; sortKey: unknown };

function isLookEligible(viewerId: string, excludedLookIds: string[]) {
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

function rankForYouLooks(viewerId: string, { limit, excludedLookIds }: FeedQuery) {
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
      where ${isLookEligible(viewerId, excludedLookIds)}
      order by feed_score desc limit ${limit + EXTRA_CANDIDATE_COUNT}
    ) as candidate
    order by sort_key desc limit ${limit}
  )`;
}

function rankFollowingLooks(viewerId: string, { limit, excludedLookIds }: FeedQuery) {
  return sql<RankedLook>`(
    select candidate.id, candidate.created_at as sort_key
    from follows cross join lateral (
      select id, created_at from looks
      where looks.creator_id = follows.followee_id and ${isLookEligible(viewerId, excludedLookIds)}
      order by created_at desc limit ${limit}
    ) as candidate
    where follows.follower_id = ${viewerId}
    order by sort_key desc limit ${limit}
  )`;
}

/** Ranks the looks and loads the page's creators, photos and tags in one statement. */
export async function getFeedPage(db: Database, viewerId: string, query: FeedQuery) {
  const rankLooks = query.mode === 'for_you' ? rankForYouLooks : rankFollowingLooks;
  const items = await db
    .selectFrom(rankLooks(viewerId, query).as('page'))
    .innerJoin('looks', 'looks.id', 'page.id')
    .select(getLookColumns(viewerId))
    .orderBy('page.sortKey', 'desc')
    .execute();
  return { items };
}
