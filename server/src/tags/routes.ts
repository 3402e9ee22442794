import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { tagEventRequestSchema, tagStatsSchema } from './schemas.js';
import { getTagStats, recordTagEvent } from './service.js';

export const tagRoutes = [
  defineRoute({
    method: 'post',
    path: '/tags/:id/events',
    operationId: 'recordTagEvent',
    summary: "Record that the viewer opened a tag's link or copied its code",
    input: { params: idParamsSchema, body: tagEventRequestSchema },
    handle: ({ context, viewer, params, body }) =>
      recordTagEvent(context.db, viewer.id, params.id, body.kind),
  }),

  defineRoute({
    method: 'get',
    path: '/looks/:id/tag-stats',
    operationId: 'getTagStats',
    summary: "Count the people who used each tag of the viewer's own look",
    input: { params: idParamsSchema },
    output: tagStatsSchema,
    handle: ({ context, viewer, params }) => getTagStats(context.db, viewer.id, params.id),
  }),
];
