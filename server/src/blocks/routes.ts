import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';
import { blockUser, getBlockedUserPage, unblockUser } from './service.js';

export const blockRoutes = [
  defineRoute({
    method: 'put',
    path: '/users/:id/block',
    operationId: 'blockUser',
    summary: 'Block a user and remove the follows in both directions',
    input: { params: idParamsSchema },
    handle: ({ context, viewer, params }) => blockUser(context, viewer.id, params.id),
  }),

  defineRoute({
    method: 'delete',
    path: '/users/:id/block',
    operationId: 'unblockUser',
    summary: 'Unblock a user',
    input: { params: idParamsSchema },
    handle: ({ context, viewer, params }) => unblockUser(context.db, viewer.id, params.id),
  }),

  defineRoute({
    method: 'get',
    path: '/me/blocks',
    operationId: 'listBlockedUsers',
    summary: 'List the users whom the signed-in user blocked, newest first',
    input: { query: pageQuerySchema },
    output: createPageSchema(userSummarySchema).meta({ id: 'BlockedUserPage' }),
    handle: ({ context, viewer, query }) => getBlockedUserPage(context.db, viewer.id, query),
  }),
];
