import { pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { openConversation } from './conversations.js';
import {
  countUnreadConversations,
  getConversation,
  getConversationPage,
  getMessagePage,
} from './queries.js';
import { markConversationRead } from './reading.js';
import {
  conversationPageSchema,
  conversationSchema,
  messagePageSchema,
  messageSchema,
  openConversationRequestSchema,
  readQuerySchema,
  sendMessageRequestSchema,
  unreadConversationsSchema,
} from './schemas.js';
import { sendMessage } from './sending.js';

export const messageRoutes = [
  defineRoute({
    method: 'get',
    path: '/conversations',
    operationId: 'listConversations',
    summary: 'List the conversations that have a message, most recent first',
    input: { query: pageQuerySchema },
    output: conversationPageSchema,
    handle: ({ context, viewer, query }) => getConversationPage(context.db, viewer.id, query),
  }),

  defineRoute({
    method: 'post',
    path: '/conversations',
    operationId: 'openConversation',
    summary: 'Get or create the conversation with a user',
    input: { body: openConversationRequestSchema },
    output: conversationSchema,
    handle: ({ context, viewer, body }) => openConversation(context.db, viewer.id, body.userId),
  }),

  defineRoute({
    method: 'get',
    path: '/conversations/:id',
    operationId: 'getConversation',
    summary: 'Get a conversation',
    input: { params: idParamsSchema },
    output: conversationSchema,
    handle: ({ context, viewer, params }) => getConversation(context.db, viewer.id, params.id),
  }),

  defineRoute({
    method: 'get',
    path: '/conversations/:id/messages',
    operationId: 'listMessages',
    summary: "List a conversation's messages, newest first",
    input: { params: idParamsSchema, query: pageQuerySchema },
    output: messagePageSchema,
    handle: ({ context, viewer, params, query }) =>
      getMessagePage(context.db, viewer.id, params.id, query),
  }),

  defineRoute({
    method: 'post',
    path: '/conversations/:id/messages',
    operationId: 'sendMessage',
    summary: 'Send a text, a voice clip or a look',
    input: { params: idParamsSchema, body: sendMessageRequestSchema },
    output: messageSchema,
    status: 201,
    handle: ({ context, viewer, params, body }) => sendMessage(context, viewer.id, params.id, body),
  }),

  defineRoute({
    method: 'post',
    path: '/conversations/:id/read',
    operationId: 'markConversationRead',
    summary: 'Mark received messages as read',
    input: { params: idParamsSchema, query: readQuerySchema },
    handle: ({ context, viewer, params, query }) =>
      markConversationRead(context, { conversationId: params.id, readerId: viewer.id, ...query }),
  }),

  defineRoute({
    method: 'get',
    path: '/me/unread-conversations',
    operationId: 'countUnreadConversations',
    summary: 'Count the conversations that have an unread message',
    input: {},
    output: unreadConversationsSchema,
    handle: async ({ context, viewer }) => ({
      count: await countUnreadConversations(context.db, viewer.id),
    }),
  }),
];
