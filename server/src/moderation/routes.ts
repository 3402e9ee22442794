import { defineRoute } from '../http/route.js';
import { moderateTarget } from './actions.js';
import { getModerationSummary, getReportGroupPage } from './queries.js';
import { createReport } from './reporting.js';
import {
  createReportRequestSchema,
  moderationActionRequestSchema,
  moderationSummarySchema,
  reportGroupPageSchema,
  reportGroupQuerySchema,
} from './schemas.js';

export const moderationRoutes = [
  defineRoute({
    method: 'post',
    path: '/reports',
    operationId: 'createReport',
    summary: 'Report a user, look, comment or message; a repeat is ignored',
    input: { body: createReportRequestSchema },
    handle: ({ context, viewer, body }) => createReport(context, viewer.id, body),
  }),

  defineRoute({
    method: 'get',
    path: '/moderation/reports',
    operationId: 'listReportGroups',
    summary: 'List open or resolved reports, grouped by target',
    access: 'moderator',
    input: { query: reportGroupQuerySchema },
    output: reportGroupPageSchema,
    handle: ({ context, viewer, query }) => getReportGroupPage(context.db, viewer.id, query),
  }),

  defineRoute({
    method: 'get',
    path: '/moderation/summary',
    operationId: 'getModerationSummary',
    summary: 'Count the targets that await review',
    access: 'moderator',
    input: {},
    output: moderationSummarySchema,
    handle: ({ context }) => getModerationSummary(context.db),
  }),

  defineRoute({
    method: 'post',
    path: '/moderation/actions',
    operationId: 'moderateTarget',
    summary: "Resolve a target's open reports, or reverse an earlier action",
    access: 'moderator',
    input: { body: moderationActionRequestSchema },
    handle: ({ context, viewer, body }) => moderateTarget(context, viewer.id, body),
  }),
];
