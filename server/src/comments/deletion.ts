import type { AppContext } from '../context.js';
import type { Database } from '../database/connection.js';
import { ApiError, NotFoundError } from '../http/errors.js';
import { deleteMedia } from '../media/service.js';
import { isCommentVisible } from '../visibility/conditions.js';
import { broadcastDeletedComment } from './broadcasts.js';
import { removeRecipients } from './receivedComments.js';

/** Locks the look before the comment, in the order that deleting a look does. */
async function lockDeletableComment(transaction: Database, userId: string, commentId: string) {
  const comment = await transaction
    .selectFrom('comments')
    .innerJoin('looks as parent', 'parent.id', 'comments.lookId')
    .select(['lookId', 'authorId', 'creatorId', 'audioPath'])
    .select(isCommentVisible(userId).as('isVisible'))
    .where('comments.id', '=', commentId)
    .forNoKeyUpdate('parent')
    .executeTakeFirst();

  if (comment && [comment.authorId, comment.creatorId].includes(userId)) return comment;
  if (!comment?.isVisible) throw new NotFoundError('Comment', commentId);
  throw new ApiError(
    403,
    'forbidden',
    `User ${userId} is neither the author of comment ${commentId} nor the creator of its look`,
  );
}

/** Succeeds again when repeated. The emptied row stays, so that a late retry cannot repost it. */
export async function deleteComment(context: AppContext, userId: string, commentId: string) {
  const { audioPath, ...audience } = await context.db.transaction().execute(async (transaction) => {
    const comment = await lockDeletableComment(transaction, userId, commentId);
    await transaction
      .updateTable('comments')
      .set({ status: 'deleted', body: null, audioPath: null, durationSec: null, waveform: null })
      .where('id', '=', commentId)
      .execute();
    return { ...comment, recipientIds: await removeRecipients(transaction, commentId) };
  });
  await deleteMedia(context, [audioPath]);
  await broadcastDeletedComment(context, audience, commentId);
}
