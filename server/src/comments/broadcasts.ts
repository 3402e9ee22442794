import type { CoreContext } from '../context.js';
import type { Database } from '../database/connection.js';
import { getUserRoom } from '../realtime/rooms.js';
import { isBlockedWith } from '../visibility/conditions.js';
import type { Comment } from './schemas.js';
import { getLookReaderRoom, getLookRoom } from './socketEvents.js';

export type CommentAudience = {
  lookId: string;
  creatorId: string;
  authorId: string;
  recipientIds: string[];
};

async function listUsersBlockedWith(db: Database, userIds: string[]) {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.or(userIds.map((userId) => isBlockedWith(userId, 'users.id'))))
    .execute();
  return users.map(({ id }) => id);
}

/** Blocks are checked for each event, because one can start after a socket has joined the room. */
async function getAudienceRooms(db: Database, audience: CommentAudience) {
  const blockedUserIds = await listUsersBlockedWith(db, [audience.authorId, audience.creatorId]);
  return {
    includedRooms: [getLookRoom(audience.lookId), ...audience.recipientIds.map(getUserRoom)],
    excludedRooms: blockedUserIds.map(getUserRoom),
  };
}

/** Readers who are blocked with the author of the quoted comment receive it without the quote. */
export async function broadcastNewComment(
  { db, io }: CoreContext,
  audience: CommentAudience,
  comment: Comment,
) {
  const { includedRooms, excludedRooms } = await getAudienceRooms(db, audience);
  const restrictedUserIds = comment.replyTo
    ? await listUsersBlockedWith(db, [comment.replyTo.author.id])
    : [];

  const readers = io.except(excludedRooms);
  readers.to(includedRooms).except(restrictedUserIds.map(getUserRoom)).emit('comment:new', comment);
  // An empty list of rooms would address every socket.
  if (restrictedUserIds.length === 0) return;
  readers
    .to(restrictedUserIds.map((userId) => getLookReaderRoom(comment.lookId, userId)))
    .emit('comment:new', { ...comment, replyTo: null });
}

export async function broadcastDeletedComment(
  { db, io }: CoreContext,
  audience: CommentAudience,
  commentId: string,
) {
  const { includedRooms, excludedRooms } = await getAudienceRooms(db, audience);
  io.to(includedRooms)
    .except(excludedRooms)
    .emit('comment:deleted', { lookId: audience.lookId, commentId });
}
