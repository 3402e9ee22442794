import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import { postComment } from '../../src/comments/posting.js';
import type { Database } from '../../src/database/connection.js';
import { uploadVoiceClip } from './assets.js';
import commentsJson from './assets/comments.json' with { type: 'json' };
import type { SeedStep } from './types.js';

const MAX_UNREAD_AGE_MINUTES = 60;

type DemoComment = ({ body: string } | { voiceFile: string }) & {
  author: string;
  ageMinutes: number;
  /** Quotes the comment before it. */
  isReply?: boolean;
};

const commentsByLookName: Record<string, DemoComment[]> = commentsJson;

async function backdateComment(db: Database, commentId: string, ageMinutes: number) {
  const createdAt = subMinutes(new Date(), ageMinutes);
  await db.updateTable('comments').set({ createdAt }).where('id', '=', commentId).execute();
  await db
    .updateTable('receivedComments')
    .set({ createdAt, readAt: ageMinutes > MAX_UNREAD_AGE_MINUTES ? createdAt : null })
    .where('commentId', '=', commentId)
    .execute();
}

export const seedComments: SeedStep = async (context, { getUserId, getLookId }) => {
  for (const [lookName, comments] of Object.entries(commentsByLookName)) {
    let previousCommentId: string | undefined;
    for (const comment of comments) {
      const id = randomUUID();
      const authorId = getUserId(comment.author);
      await postComment(context, authorId, getLookId(lookName), {
        id,
        replyToCommentId: comment.isReply ? previousCommentId : null,
        ...('body' in comment
          ? { kind: 'text', body: comment.body }
          : { kind: 'voice', ...(await uploadVoiceClip(context, authorId, comment.voiceFile)) }),
      });
      await backdateComment(context.db, id, comment.ageMinutes);
      previousCommentId = id;
    }
  }
};
