import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { getPage, type PageQuery } from '../http/pagination.js';
import { selectMediaUrl } from '../media/urls.js';
import { isCommentVisible } from '../visibility/conditions.js';
import { selectVisibleComments } from './queries.js';
import { MAX_UNREAD_COMMENT_COUNT, type CommentedLook } from './schemas.js';

const commentedLook = sql<CommentedLook>`(
  select json_build_object(
    'id', looks.id, 'creatorId', looks.creator_id,
    'thumbnailUrl', ${selectMediaUrl('photo.thumbnailPath')}, 'thumbhash', photo.thumbhash
  )
  from looks join look_media as photo on photo.look_id = looks.id
  where looks.id = comments.look_id order by photo.position limit 1
)`;

function selectReceivedComments(db: Database, userId: string) {
  return selectVisibleComments(db, userId)
    .innerJoin('receivedComments', 'receivedComments.commentId', 'comments.id')
    .where('recipientId', '=', userId);
}

/** Lists the comment for each of `userIds` who may see it and did not write it. Returns their ids. */
export async function addRecipients(transaction: Database, commentId: string, userIds: string[]) {
  const recipients = await transaction
    .insertInto('receivedComments')
    .columns(['commentId', 'createdAt', 'recipientId'])
    .expression(
      transaction
        .selectFrom(['comments', 'users'])
        .select(['comments.id', 'comments.createdAt', 'users.id as recipientId'])
        .where('comments.id', '=', commentId)
        .where('users.id', 'in', userIds)
        .whereRef('users.id', '<>', 'comments.authorId')
        .where(isCommentVisible(sql.ref('users.id'))),
    )
    .returning('recipientId')
    .execute();
  return recipients.map(({ recipientId }) => recipientId);
}

/** Returns the ids of the users whose list held the comment. */
export async function removeRecipients(transaction: Database, commentId: string) {
  const recipients = await transaction
    .deleteFrom('receivedComments')
    .where('commentId', '=', commentId)
    .returning('recipientId')
    .execute();
  return recipients.map(({ recipientId }) => recipientId);
}

async function countUnreadComments(db: Database, userId: string) {
  const unreadComments = await selectReceivedComments(db, userId)
    .clearSelect()
    .select('comments.id')
    .where('readAt', 'is', null)
    .limit(MAX_UNREAD_COMMENT_COUNT)
    .execute();
  return unreadComments.length;
}

export async function getReceivedCommentPage(db: Database, userId: string, pageQuery: PageQuery) {
  const query = selectReceivedComments(db, userId).select([
    commentedLook.as('look'),
    'receivedComments.readAt',
  ]);
  const sortColumns = {
    time: 'receivedComments.createdAt',
    id: 'receivedComments.commentId',
  } as const;
  const page = await getPage(query, sortColumns, pageQuery);
  return { ...page, unreadCount: await countUnreadComments(db, userId) };
}

function buildMarkReadQuery(db: Database, userId: string) {
  return db
    .updateTable('receivedComments')
    .set({ readAt: sql`now()` })
    .where('recipientId', '=', userId)
    .where('readAt', 'is', null);
}

export async function markReceivedCommentsRead(db: Database, userId: string) {
  await buildMarkReadQuery(db, userId).execute();
}

export async function markCommentRead(db: Database, userId: string, commentId: string) {
  await buildMarkReadQuery(db, userId).where('commentId', '=', commentId).execute();
}
