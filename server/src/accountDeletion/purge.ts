import { sql } from 'kysely';
import type { StorageContext } from '../context.js';
import type { Database } from '../database/connection.js';
import type { DB } from '../database/types.generated.js';
import { deleteMedia } from '../media/service.js';
import { deleteEvidenceOfAuthor } from '../moderation/evidence.js';

type UserIdColumn = { [Table in keyof DB]: [Table, keyof DB[Table]] }[keyof DB];

/** Every row that these columns link to the user is deleted. Triggers correct the counters. */
const USER_ID_COLUMNS: UserIdColumn[] = [
  ['looks', 'creatorId'],
  ['comments', 'authorId'],
  ['receivedComments', 'recipientId'],
  ['messages', 'senderId'],
  ['inboxEntries', 'userId'],
  ['votes', 'userId'],
  ['tagEvents', 'userId'],
  ['collections', 'ownerId'],
  ['follows', 'followerId'],
  ['follows', 'followeeId'],
  ['blocks', 'blockerId'],
  ['blocks', 'blockedId'],
  ['scoreSnapshots', 'creatorId'],
  ['queueSequences', 'userId'],
];

/** The user's uploads, and other users' voice comments on the user's looks. */
async function listMediaPaths(db: Database, userId: string) {
  const rows = await db
    .selectFrom('comments')
    .innerJoin('looks', 'looks.id', 'comments.lookId')
    .select('comments.audioPath as path')
    .where('looks.creatorId', '=', userId)
    .union(db.selectFrom('media').select('path').where('ownerId', '=', userId))
    .execute();
  return rows.map(({ path }) => path);
}

/** A conversation stays while it holds messages of the other participant. */
async function deleteEmptyConversations(db: Database, userId: string) {
  await db
    .deleteFrom('conversations')
    .where((eb) => eb.or({ userA: userId, userB: userId }))
    .where(sql<boolean>`not exists (select from messages where conversation_id = conversations.id)`)
    .execute();
}

/**
 * Uses no transaction, so that locks on other users' counters are short. Each step is idempotent
 * and `purgedAt` is set last, so the next run completes an interrupted purge.
 */
async function purgeAccount(context: StorageContext, userId: string) {
  const { db } = context;
  await deleteEvidenceOfAuthor(context, userId);
  await deleteMedia(context, await listMediaPaths(db, userId));
  for (const [table, column] of USER_ID_COLUMNS) {
    await db.deleteFrom(table).where(sql.ref(column), '=', userId).execute();
  }
  await deleteEmptyConversations(db, userId);
  await db
    .updateTable('users')
    .set({ purgedAt: sql`now()` })
    .where('id', '=', userId)
    .execute();
}

export async function purgeDeletedAccounts(context: StorageContext) {
  const users = await context.db
    .selectFrom('users')
    .select('id')
    .where('status', '=', 'deleted')
    .where('purgedAt', 'is', null)
    .orderBy('deletedAt')
    .execute();
  for (const user of users) await purgeAccount(context, user.id);
}
