import { randomUUID } from 'node:crypto';

import type {
  Conversation,
  Message,
  SendMessageRequest,
  UserSummary,
} from '../../../src/types/api.generated';
import { getUserSummary } from '../../support/factories';
import { addUser, looks, media, users } from '../records';
import { emitToRoom } from '../sockets';
import { createTable, getPage } from '../table';
import type { RouteHandlers } from '../types';

type ConversationRecord = Pick<Conversation, 'id' | 'user' | 'canSend'> & { viewerId: string };

export const conversations = createTable<ConversationRecord>();
export const messages = createTable<Message>();

let lastMessageTimeMs = 0;

/** Adds a conversation to the viewer's inbox, with a new user unless `user` is given. */
export function addConversation(viewer: UserSummary, user: UserSummary = addUser()) {
  const conversation = {
    id: randomUUID(),
    viewerId: viewer.id,
    user: getUserSummary(user),
    canSend: true,
  };
  conversations.set(conversation.id, conversation);
  return conversation;
}

/** Adds an unread text from the other user, unless `overrides` differ. It emits no event. */
export function addMessage(conversation: ConversationRecord, overrides?: Partial<Message>) {
  lastMessageTimeMs = Math.max(Date.now(), lastMessageTimeMs + 1);
  const message: Message = {
    id: randomUUID(),
    conversationId: conversation.id,
    senderId: conversation.user.id,
    kind: 'text',
    body: `Message ${messages.size + 1}`,
    audioUrl: null,
    durationSec: null,
    waveform: null,
    look: null,
    createdAt: new Date(lastMessageTimeMs).toISOString(),
    readAt: null,
    ...overrides,
  };
  messages.set(message.id, message);
  return message;
}

function listMessages(conversationId: string) {
  return messages
    .getAll()
    .filter((message) => message.conversationId === conversationId)
    .reverse();
}

function listUnreadMessages({ id, user }: ConversationRecord) {
  return listMessages(id).filter(({ senderId, readAt }) => senderId === user.id && !readAt);
}

function summarizeConversation(record: ConversationRecord): Conversation {
  const { id, user, canSend } = record;
  const lastMessage = listMessages(id)[0] ?? null;
  return { id, user, canSend, lastMessage, unreadCount: listUnreadMessages(record).length };
}

function listConversations(viewer: UserSummary) {
  return conversations
    .getAll()
    .filter(({ viewerId }) => viewerId === viewer.id)
    .map(summarizeConversation);
}

function resolveContent(request: SendMessageRequest): Partial<Message> {
  if (request.kind === 'text') return { body: request.body };
  if (request.kind === 'look') return { body: null, look: looks.getOrThrow(request.lookId) };
  const { url, durationSec } = media.getOrThrow(request.mediaId);
  return { body: null, audioUrl: url, durationSec };
}

export const messageRoutes: RouteHandlers = {
  'GET /conversations': ({ viewer, query }) =>
    getPage(
      listConversations(viewer).filter(({ lastMessage }) => lastMessage),
      query,
    ),

  'POST /conversations': ({ viewer, body }) =>
    listConversations(viewer).find(({ user }) => user.id === body.userId) ??
    summarizeConversation(addConversation(viewer, users.getOrThrow(body.userId))),

  'GET /conversations/{id}': ({ params }) =>
    summarizeConversation(conversations.getOrThrow(params.id)),

  // The cursor is a timestamp, because an index would shift with each new message.
  'GET /conversations/{id}/messages': ({ params, query: { cursor, limit } }) => {
    const remaining = listMessages(params.id).filter(
      ({ createdAt }) => !cursor || createdAt < cursor,
    );
    const { items, nextCursor } = getPage(remaining, { limit });
    return { items, nextCursor: nextCursor && (items.at(-1)?.createdAt ?? null) };
  },

  'POST /conversations/{id}/messages': ({ viewer, params, body }) =>
    messages.get(body.id) ??
    addMessage(conversations.getOrThrow(params.id), {
      id: body.id,
      kind: body.kind,
      senderId: viewer.id,
      ...resolveContent(body),
    }),

  'POST /conversations/{id}/read': ({ viewer, params, query }) => {
    const readUntil = messages.getOrThrow(query.lastMessageId ?? '').createdAt;
    const readAt = new Date().toISOString();
    for (const message of listUnreadMessages(conversations.getOrThrow(params.id))) {
      if (message.createdAt <= readUntil) message.readAt = readAt;
    }
    const receipt = { conversationId: params.id, readerId: viewer.id, readUntil, readAt };
    emitToRoom(`user:${viewer.id}`, 'message:read', receipt);
  },

  'GET /me/unread-conversations': ({ viewer }) => ({
    count: listConversations(viewer).filter(({ unreadCount }) => unreadCount > 0).length,
  }),

  'PUT /me/notification-settings': ({ viewer, body }) =>
    Object.assign(viewer, { notificationSettings: body }),

  // Tests read the token with getRequests.
  'PUT /me/push-token': () => {},
};
