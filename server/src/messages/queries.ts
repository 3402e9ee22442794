import type { Database } from '../database/connection.js';
import { NotFoundError } from '../http/errors.js';
import { getPage, type PageQuery } from '../http/pagination.js';
import { isConversationVisible, isUserVisible } from '../visibility/conditions.js';
import { MAX_UNREAD_COUNT } from './schemas.js';
import {
  selectOwnConversations,
  selectUnreadMessages,
  selectVisibleConversations,
  selectVisibleMessages,
} from './selections.js';

/** Describes the other participant, or throws a 404. */
export function requireVisibleConversation(db: Database, viewerId: string, conversationId: string) {
  return selectOwnConversations(db, viewerId)
    .select([
      'otherUser.id as otherUserId',
      isUserVisible(viewerId, 'otherUser.id').as('isOtherUserVisible'),
    ])
    .where('conversations.id', '=', conversationId)
    .where(isConversationVisible(viewerId))
    .executeTakeFirstOrThrow(() => new NotFoundError('Conversation', conversationId));
}

/** Throws a 404 unless the viewer is a participant. It does not check for a block. */
export async function getOtherUserId(db: Database, viewerId: string, conversationId: string) {
  const otherUser = await selectOwnConversations(db, viewerId)
    .select('otherUser.id')
    .where('conversations.id', '=', conversationId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Conversation', conversationId));
  return otherUser.id;
}

export function getConversation(db: Database, viewerId: string, conversationId: string) {
  return selectVisibleConversations(db, viewerId)
    .where('conversations.id', '=', conversationId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Conversation', conversationId));
}

export function getConversationPage(db: Database, viewerId: string, page: PageQuery) {
  const query = selectVisibleConversations(db, viewerId)
    .innerJoin('inboxEntries as entry', 'entry.conversationId', 'conversations.id')
    .where('entry.userId', '=', viewerId);
  return getPage(query, { time: 'entry.lastMessageAt', id: 'entry.conversationId' }, page);
}

export async function countUnreadConversations(db: Database, viewerId: string) {
  const conversations = await selectOwnConversations(db, viewerId)
    .innerJoin('inboxEntries as entry', 'entry.conversationId', 'conversations.id')
    .select('conversations.id')
    .where('entry.userId', '=', viewerId)
    .where((eb) => eb.ref('entry.hasUnread'))
    // hasUnread also counts messages that a moderator has hidden since.
    .where(selectUnreadMessages(db, viewerId).limit(1), 'is not', null)
    .limit(MAX_UNREAD_COUNT)
    .execute();
  return conversations.length;
}

export function findMessage(db: Database, viewerId: string, messageId: string) {
  return selectVisibleMessages(db, viewerId).where('id', '=', messageId).executeTakeFirst();
}

export async function getMessagePage(
  db: Database,
  viewerId: string,
  conversationId: string,
  page: PageQuery,
) {
  const { isOtherUserVisible } = await requireVisibleConversation(db, viewerId, conversationId);
  const query = selectVisibleMessages(db, viewerId)
    .where('conversationId', '=', conversationId)
    // Saves a scan through a suspended or deleted user's messages.
    .$if(!isOtherUserVisible, (messages) => messages.where('senderId', '=', viewerId));
  return getPage(query, { time: 'messages.createdAt', id: 'messages.id' }, page);
}
