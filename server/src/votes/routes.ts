import { applyQueuedAction, queueHeadersSchema } from '../http/queuedActions.js';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { voteRequestSchema } from './schemas.js';
import { castVote, withdrawVote } from './service.js';

export const voteRoutes = [
  defineRoute({
    method: 'post',
    path: '/looks/:id/vote',
    operationId: 'castVote',
    summary: 'Cast or change a vote',
    input: { params: idParamsSchema, headers: queueHeadersSchema, body: voteRequestSchema },
    handle: ({ context, viewer, params, headers, body }) =>
      castVote(context, { userId: viewer.id, lookId: params.id, value: body.value }, headers),
  }),

  defineRoute({
    method: 'delete',
    path: '/looks/:id/vote',
    operationId: 'withdrawVote',
    summary: 'Withdraw a vote within an hour of casting it',
    input: { params: idParamsSchema, headers: queueHeadersSchema },
    handle: ({ context, viewer, params, headers }) =>
      applyQueuedAction(context.db, viewer.id, headers, (transaction) =>
        withdrawVote(transaction, viewer.id, params.id),
      ),
  }),
];
