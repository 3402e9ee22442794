import { pageQuerySchema } from '../http/pagination.js';
import { applyQueuedAction, queueHeadersSchema } from '../http/queuedActions.js';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { getFollowPage } from './queries.js';
import { userPageSchema, userSearchQuerySchema } from './schemas.js';
import { searchUsers } from './search.js';
import { followUser, unfollowUser } from './service.js';

export const followRoutes = [
  defineRoute({
    method: 'get',
    path: '/users',
    operationId: 'searchUsers',
    summary:
      'Search by the start of any word of a handle or name; an empty query suggests creators',
    input: { query: userSearchQuerySchema },
    output: userPageSchema,
    handle: ({ context, viewer, query }) => searchUsers(context.db, viewer.id, query),
  }),

  defineRoute({
    method: 'get',
    path: '/users/:id/followers',
    operationId: 'listFollowers',
    summary: "List a user's followers, newest first",
    input: { params: idParamsSchema, query: pageQuerySchema },
    output: userPageSchema,
    handle: ({ context, viewer, params, query }) =>
      getFollowPage(context.db, viewer.id, { userId: params.id, relation: 'followers' }, query),
  }),

  defineRoute({
    method: 'get',
    path: '/users/:id/following',
    operationId: 'listFollowing',
    summary: 'List the users whom a user follows, newest first',
    input: { params: idParamsSchema, query: pageQuerySchema },
    output: userPageSchema,
    handle: ({ context, viewer, params, query }) =>
      getFollowPage(context.db, viewer.id, { userId: params.id, relation: 'following' }, query),
  }),

  defineRoute({
    method: 'put',
    path: '/users/:id/follow',
    operationId: 'followUser',
    summary: 'Follow a user',
    input: { params: idParamsSchema, headers: queueHeadersSchema },
    handle: ({ context, viewer, params, headers }) =>
      followUser(context, { followerId: viewer.id, followeeId: params.id }, headers),
  }),

  defineRoute({
    method: 'delete',
    path: '/users/:id/follow',
    operationId: 'unfollowUser',
    summary: 'Stop following a user',
    input: { params: idParamsSchema, headers: queueHeadersSchema },
    handle: ({ context, viewer, params, headers }) =>
      applyQueuedAction(context.db, viewer.id, headers, (transaction) =>
        unfollowUser(transaction, { followerId: viewer.id, followeeId: params.id }),
      ),
  }),
];
