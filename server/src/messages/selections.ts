import { expressionBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/connection.js';
import { selectVisibleLooks } from '../looks/queries.js';
import { selectMediaUrl } from '../media/urls.js';
import { selectUserSummary } from '../users/selections.js';
import {
  isConversationVisible,
  isMessageVisible,
  isUserVisible,
} from '../visibility/conditions.js';
import { MAX_UNREAD_COUNT } from './schemas.js';

const outerConversationId = sql.ref<string>('conversations.id');

/** Every message that the viewer may see, in the shape of `messageSchema`. */
export function selectVisibleMessages(db: Database, viewerId: string) {
  const sharedLook = selectVisibleLooks(db, viewerId).where(
    'looks.id',
    '=',
    sql.ref<string>('messages.lookId'),
  );
  return db
    .selectFrom('messages')
    .select(['id', 'conversationId', 'senderId', 'kind', 'body', 'createdAt', 'readAt'])
    .select(['durationSec', 'waveform', selectMediaUrl('messages.audioPath').as('audioUrl')])
    .select(jsonObjectFrom(sharedLook).as('look'))
    .where(isMessageVisible(viewerId));
}

/** The viewer's conversations, blocked ones included, with the other participant as `otherUser`. */
export function selectOwnConversations(db: Database, viewerId: string) {
  const otherUserId = sql<string>`case ${viewerId}::uuid
    when conversations.user_a then conversations.user_b
    when conversations.user_b then conversations.user_a
  end`;
  return db
    .selectFrom('conversations')
    .innerJoin('users as otherUser', (join) => join.on('otherUser.id', '=', otherUserId));
}

/** A subquery for `selectOwnConversations`: the messages that the viewer has yet to read. */
export function selectUnreadMessages(db: Database, viewerId: string) {
  return (
    db
      .selectFrom('messages')
      .select('messages.id')
      .where('messages.conversationId', '=', outerConversationId)
      .where('messages.senderId', '=', sql.ref<string>('otherUser.id'))
      .where('messages.readAt', 'is', null)
      // Implied by the next condition, but evaluated once and not for every message.
      .where(isUserVisible(viewerId, 'otherUser.id'))
      .where(isMessageVisible(viewerId))
  );
}

/** Every conversation that the viewer may see, in the shape of `conversationSchema`. */
export function selectVisibleConversations(db: Database, viewerId: string) {
  const lastMessage = selectVisibleMessages(db, viewerId)
    .where('messages.conversationId', '=', outerConversationId)
    .orderBy('messages.createdAt', 'desc')
    .limit(1);
  const isOtherUserVisible = isUserVisible(viewerId, 'otherUser.id');
  // The second branch only saves a scan through a suspended or deleted user's messages.
  const lastVisibleMessage = expressionBuilder()
    .case()
    .when(isOtherUserVisible)
    .then(jsonObjectFrom(lastMessage))
    .else(jsonObjectFrom(lastMessage.where('messages.senderId', '=', viewerId)))
    .end();
  const unreadMessages = selectUnreadMessages(db, viewerId).limit(MAX_UNREAD_COUNT);

  return selectOwnConversations(db, viewerId)
    .select([
      'conversations.id',
      selectUserSummary('otherUser.id').as('user'),
      isOtherUserVisible.as('canSend'),
      lastVisibleMessage.as('lastMessage'),
      sql<number>`cardinality(array${unreadMessages})`.as('unreadCount'),
    ])
    .where(isConversationVisible(viewerId));
}
