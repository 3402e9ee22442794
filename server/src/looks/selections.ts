import { sql } from 'kysely';
import type { VoteValue } from '../database/types.generated.js';
import { selectMediaUrl } from '../media/urls.js';
import { selectUserSummary } from '../users/selections.js';
import type { ViewerId } from '../visibility/conditions.js';
import type { LookPhoto } from './schemas.js';

const photoTags = sql`array(
  select json_build_object(
    'id', tag.id, 'x', tag.x, 'y', tag.y, 'name', tag.name, 'url', tag.url,
    'brand', tag.brand, 'priceText', tag.price_text, 'couponCode', tag.coupon_code
  )
  from product_tags as tag where tag.media_id = photo.id order by tag.position
)`;

/** A look's photos with their tags, for a query on `looks`. */
export const lookPhotos = sql<LookPhoto[]>`to_json(array(
  select json_build_object(
    'id', photo.id,
    'url', ${selectMediaUrl('photo.path')},
    'thumbnailUrl', ${selectMediaUrl('photo.thumbnailPath')},
    'thumbhash', photo.thumbhash, 'width', photo.width, 'height', photo.height,
    'tags', ${photoTags}
  )
  from look_media as photo where photo.look_id = looks.id order by photo.position
))`;

/** The columns of a Look, for a query on `looks`. They do not check visibility. */
export function getLookColumns(viewerId: ViewerId) {
  const viewerVote = sql<VoteValue | null>`(
    select vote.value from votes as vote where vote.look_id = looks.id and vote.user_id = ${viewerId}
  )`;
  const viewerCollectionIds = sql<string[]>`to_json(array(
    select item.collection_id from collection_items as item
    where item.look_id = looks.id
      and item.collection_id = any(array(select id from collections where owner_id = ${viewerId}))
  ))`;

  return [
    'looks.id',
    'looks.caption',
    'looks.status',
    'looks.hiddenReason',
    'looks.createdAt',
    'looks.thingCount',
    'looks.nothingCount',
    'looks.commentCount',
    selectUserSummary('looks.creatorId').as('creator'),
    lookPhotos.as('photos'),
    viewerVote.as('viewerVote'),
    viewerCollectionIds.as('viewerCollectionIds'),
  ] as const;
}
