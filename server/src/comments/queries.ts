import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/connection.js';
import { NotFoundError } from '../http/errors.js';
import { getPage, type PageQuery } from '../http/pagination.js';
import { selectMediaUrl } from '../media/urls.js';
import { selectUserSummary } from '../users/selections.js';
import { isCommentVisible, isLookVisible } from '../visibility/conditions.js';

/** Every comment that the viewer may see, in the shape of `commentSchema`. */
export function selectVisibleComments(db: Database, viewerId: string) {
  return db
    .selectFrom('comments')
    .select((eb) => [
      'comments.id',
      'comments.lookId',
      'comments.kind',
      'comments.body',
      'comments.durationSec',
      'comments.waveform',
      'comments.createdAt',
      selectMediaUrl('comments.audioPath').as('audioUrl'),
      selectUserSummary('comments.authorId').as('author'),
      jsonObjectFrom(
        eb
          .selectFrom('comments as quoted')
          .select(['quoted.id', 'quoted.kind', 'quoted.body', 'quoted.durationSec'])
          .select(selectUserSummary('quoted.authorId').as('author'))
          .whereRef('quoted.id', '=', 'comments.replyToCommentId')
          .where(isCommentVisible(viewerId, 'quoted')),
      ).as('replyTo'),
    ])
    .where(isCommentVisible(viewerId));
}

export function getComment(db: Database, viewerId: string, commentId: string) {
  return selectVisibleComments(db, viewerId)
    .where('comments.id', '=', commentId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Comment', commentId));
}

export async function getCommentPage(
  db: Database,
  viewerId: string,
  lookId: string,
  pageQuery: PageQuery,
) {
  const { commentCount } = await db
    .selectFrom('looks')
    .select('commentCount')
    .where('id', '=', lookId)
    .where(isLookVisible(viewerId))
    .executeTakeFirstOrThrow(() => new NotFoundError('Look', lookId));
  const query = selectVisibleComments(db, viewerId).where('comments.lookId', '=', lookId);
  const page = await getPage(query, { time: 'comments.createdAt', id: 'comments.id' }, pageQuery);
  // The stored counter includes comments that this viewer may not see.
  const isCompleteList = !pageQuery.cursor && !page.nextCursor;
  return { ...page, commentCount: isCompleteList ? page.items.length : commentCount };
}
