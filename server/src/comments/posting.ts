import type { AppContext } from '../context.js';
import type { Database } from '../database/connection.js';
import { ApiError, NotFoundError } from '../http/errors.js';
import { attachMedia } from '../media/service.js';
import { sendNotification } from '../notifications/service.js';
import { isCommentVisible } from '../visibility/conditions.js';
import { lockVisibleLook } from '../visibility/queries.js';
import { broadcastNewComment, type CommentAudience } from './broadcasts.js';
import { getComment } from './queries.js';
import { addRecipients, markCommentRead } from './receivedComments.js';
import type { Comment, CreateCommentRequest } from './schemas.js';

type NewComment = CreateCommentRequest & { authorId: string; lookId: string };

async function isAlreadyPosted(db: Database, { id, authorId, lookId }: NewComment) {
  const comment = await db
    .selectFrom('comments')
    .select('id')
    .where((eb) => eb.and({ id, authorId, lookId }))
    .executeTakeFirst();
  return comment !== undefined;
}

/** A reply to a comment that disappeared while the reply was written is posted without its quote. */
async function findQuotedComment(db: Database, { replyToCommentId, authorId, lookId }: NewComment) {
  if (!replyToCommentId) return undefined;
  const quotedComment = await db
    .selectFrom('comments')
    .select(['id', 'authorId', isCommentVisible(authorId).as('isVisible')])
    .where((eb) => eb.and({ id: replyToCommentId, lookId }))
    .executeTakeFirstOrThrow(() => new NotFoundError('Comment', replyToCommentId));
  return quotedComment.isVisible ? quotedComment : undefined;
}

async function attachContent(transaction: Database, comment: NewComment) {
  if (comment.kind === 'text') return { body: comment.body };
  const { mediaId, authorId: ownerId, kind, waveform } = comment;
  const clip = await attachMedia(transaction, { mediaId, ownerId, kind });
  return { audioPath: clip.path, durationSec: clip.durationSec, waveform };
}

/** Returns undefined when a concurrent retry has already posted the comment. */
async function insertComment(
  transaction: Database,
  comment: NewComment,
): Promise<CommentAudience | undefined> {
  const { id, authorId, lookId, kind } = comment;
  const { creatorId, status } = await lockVisibleLook(transaction, authorId, lookId);
  if (await isAlreadyPosted(transaction, comment)) return undefined;
  if (status !== 'published') {
    throw new ApiError(403, 'forbidden', `Look ${lookId} takes no comments while it is ${status}`);
  }

  const quotedComment = await findQuotedComment(transaction, comment);
  const content = await attachContent(transaction, comment);
  await transaction
    .insertInto('comments')
    .values({ id, authorId, lookId, kind, replyToCommentId: quotedComment?.id, ...content })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError(409, 'id_conflict', `id ${id} is already in use`));

  if (quotedComment) await markCommentRead(transaction, authorId, quotedComment.id);

  const addressedUserIds = quotedComment ? [creatorId, quotedComment.authorId] : [creatorId];
  const recipientIds = await addRecipients(transaction, id, addressedUserIds);
  return { lookId, creatorId, authorId, recipientIds };
}

function getNotificationBody({ body, replyTo }: Comment, recipientId: string) {
  if (replyTo?.author.id === recipientId) {
    return body === null ? 'Replied with a voice comment' : `Replied: ${body}`;
  }
  return body === null ? 'Left a voice comment' : `Commented: ${body}`;
}

async function announceComment(context: AppContext, audience: CommentAudience, comment: Comment) {
  await broadcastNewComment(context, audience, comment);
  for (const recipientId of audience.recipientIds) {
    await sendNotification(context, {
      recipientId,
      actorId: comment.author.id,
      body: getNotificationBody(comment, recipientId),
      target: { kind: 'comment', lookId: comment.lookId, commentId: comment.id },
    });
  }
}

/** Repeating a request returns the comment that the first one posted, and announces nothing. */
export async function postComment(
  context: AppContext,
  authorId: string,
  lookId: string,
  request: CreateCommentRequest,
) {
  const { db, rateLimits } = context;
  const newComment = { ...request, authorId, lookId };
  if (await isAlreadyPosted(db, newComment)) return getComment(db, authorId, request.id);

  await rateLimits.commentsAndMessages.consume(authorId);
  const { audience, comment } = await db.transaction().execute(async (transaction) => ({
    audience: await insertComment(transaction, newComment),
    comment: await getComment(transaction, authorId, request.id),
  }));
  if (audience) await announceComment(context, audience, comment);
  return comment;
}
