import { pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { deleteComment } from './deletion.js';
import { postComment } from './posting.js';
import { getCommentPage } from './queries.js';
import { getReceivedCommentPage, markReceivedCommentsRead } from './receivedComments.js';
import {
  commentPageSchema,
  commentSchema,
  createCommentRequestSchema,
  receivedCommentPageSchema,
} from './schemas.js';

export const commentRoutes = [
  defineRoute({
    method: 'get',
    path: '/looks/:id/comments',
    operationId: 'listComments',
    summary: "List a look's comments, newest first",
    input: { params: idParamsSchema, query: pageQuerySchema },
    output: commentPageSchema,
    handle: ({ context, viewer, params, query }) =>
      getCommentPage(context.db, viewer.id, params.id, query),
  }),

  defineRoute({
    method: 'post',
    path: '/looks/:id/comments',
    operationId: 'createComment',
    summary: 'Post a text or voice comment',
    input: { params: idParamsSchema, body: createCommentRequestSchema },
    output: commentSchema,
    status: 201,
    handle: ({ context, viewer, params, body }) => postComment(context, viewer.id, params.id, body),
  }),

  defineRoute({
    method: 'delete',
    path: '/comments/:id',
    operationId: 'deleteComment',
    summary: "Delete the viewer's own comment, or one on the viewer's look",
    input: { params: idParamsSchema },
    handle: ({ context, viewer, params }) => deleteComment(context, viewer.id, params.id),
  }),

  defineRoute({
    method: 'get',
    path: '/me/received-comments',
    operationId: 'listReceivedComments',
    summary: "List comments on the viewer's looks and replies to the viewer, newest first",
    input: { query: pageQuerySchema },
    output: receivedCommentPageSchema,
    handle: ({ context, viewer, query }) => getReceivedCommentPage(context.db, viewer.id, query),
  }),

  defineRoute({
    method: 'post',
    path: '/me/received-comments/read',
    operationId: 'markReceivedCommentsRead',
    summary: 'Mark every received comment as read',
    input: {},
    handle: ({ context, viewer }) => markReceivedCommentsRead(context.db, viewer.id),
  }),
];
