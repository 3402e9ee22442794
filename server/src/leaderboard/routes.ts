import { defineRoute } from '../http/route.js';
import { getLeaderboard } from './queries.js';
import { leaderboardQuerySchema, leaderboardSchema } from './schemas.js';

export const leaderboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/leaderboard',
    operationId: 'getLeaderboard',
    summary: "Get the top 100 creators and the viewer's rank from the latest snapshot",
    input: { query: leaderboardQuerySchema },
    output: leaderboardSchema,
    handle: ({ context, viewer, query }) => getLeaderboard(context.db, viewer.id, query.period),
  }),
];
