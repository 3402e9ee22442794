import type { Database } from '../database/connection.js';
import { NotFoundError } from '../http/errors.js';
import { getPage, type PageQuery } from '../http/pagination.js';
import { isLookVisible } from '../visibility/conditions.js';
import { assertProfileVisible } from '../visibility/queries.js';
import { getLookColumns } from './selections.js';

/** Every look that the viewer may see, in the shape of `lookSchema`. Callers add joins and filters. */
export function selectVisibleLooks(db: Database, viewerId: string) {
  return db.selectFrom('looks').select(getLookColumns(viewerId)).where(isLookVisible(viewerId));
}

export function getLook(db: Database, viewerId: string, lookId: string) {
  return selectVisibleLooks(db, viewerId)
    .where('looks.id', '=', lookId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Look', lookId));
}

export async function getCreatorLookPage(
  db: Database,
  viewerId: string,
  creatorId: string,
  page: PageQuery,
) {
  await assertProfileVisible(db, viewerId, creatorId);
  const query = selectVisibleLooks(db, viewerId).where('looks.creatorId', '=', creatorId);
  return getPage(query, { time: 'looks.createdAt', id: 'looks.id' }, page);
}
