import { defineRoute } from '../http/route.js';
import { getFeedPage } from './queries.js';
import { feedPageSchema, feedQuerySchema } from './schemas.js';

export const feedRoutes = [
  defineRoute({
    method: 'get',
    path: '/feed',
    operationId: 'getFeed',
    summary: 'Get the next looks that the viewer has not voted on',
    input: { query: feedQuerySchema },
    output: feedPageSchema,
    handle: ({ context, viewer, query }) => getFeedPage(context, viewer.id, query),
  }),
];
