import { sql, type Expression } from 'kysely';

/** A user id, or a column that holds one when a query checks many viewers. */
export type ViewerId = string | Expression<string>;

/** Whether a block exists, in either direction, between the viewer and the user in `userIdColumn`. */
export function isBlockedWith(viewerId: ViewerId, userIdColumn: string) {
  return sql<boolean>`(${sql.ref(userIdColumn)} = any(array(
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all
    select blocker_id from blocks where blocked_id = ${viewerId}
  )))`;
}

/** A user is visible while active, with a complete profile, and not blocked with the viewer. */
export function isUserVisible(viewerId: ViewerId, userIdColumn = 'users.id') {
  // A scalar subquery is always one index lookup per row; EXISTS can be planned as a scan of users.
  return sql<boolean>`(not ${isBlockedWith(viewerId, userIdColumn)} and (
    select account.status = 'active' and account.handle is not null
    from users as account where account.id = ${sql.ref(userIdColumn)}
  ))`;
}

/** For a query on `looks` whose creator is known to be visible. Only its creator sees a hidden look. */
export function isLookStatusVisible(viewerId: ViewerId) {
  return sql<boolean>`(
    looks.status = 'published' or (looks.status = 'hidden' and looks.creator_id = ${viewerId})
  )`;
}

/** For a query on `looks`. */
export function isLookVisible(viewerId: ViewerId) {
  return sql<boolean>`(
    ${isLookStatusVisible(viewerId)} and ${isUserVisible(viewerId, 'looks.creatorId')}
  )`;
}

/** For a query on `comments`, or on an alias of it. The comment's look must be visible too. */
export function isCommentVisible(viewerId: ViewerId, table = 'comments') {
  return sql<boolean>`(
    ${sql.ref(`${table}.status`)} = 'visible'
    and ${isUserVisible(viewerId, `${table}.authorId`)}
    and (select ${isLookVisible(viewerId)} from looks where looks.id = ${sql.ref(`${table}.lookId`)})
  )`;
}

/** For a query on `conversations`. One with a suspended or deleted user stays visible. */
export function isConversationVisible(viewerId: ViewerId) {
  return sql<boolean>`(
    ${viewerId} in (conversations.user_a, conversations.user_b)
    and not ${isBlockedWith(viewerId, 'conversations.userA')}
    and not ${isBlockedWith(viewerId, 'conversations.userB')}
  )`;
}

/** For a query on `messages`. The viewer must be a participant who may see the sender. */
export function isMessageVisible(viewerId: ViewerId) {
  return sql<boolean>`(
    messages.status = 'visible'
    and ${isUserVisible(viewerId, 'messages.senderId')}
    and (
      select ${viewerId} in (parent.user_a, parent.user_b)
      from conversations as parent where parent.id = messages.conversation_id
    )
  )`;
}

/** For a query on `users`: whether the viewer is the one who blocked this user. */
export function isBlockedByViewer(viewerId: ViewerId) {
  return sql<boolean>`exists (
    select from blocks where blocker_id = ${viewerId} and blocked_id = users.id
  )`;
}

/** For a query on `users`. A blocker can still open the profile, in order to unblock. */
export function isProfileVisible(viewerId: ViewerId) {
  return sql<boolean>`(
    ${isUserVisible(viewerId)} or (users.status = 'active' and ${isBlockedByViewer(viewerId)})
  )`;
}
