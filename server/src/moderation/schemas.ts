import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { createOptionalTextSchema, idSchema, timestampSchema } from '../http/schemas.js';
import { lookPhotoSchema } from '../looks/schemas.js';
import { waveformSchema } from '../media/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const MAX_NOTE_LENGTH = 500;

const reasonSchema = z
  .enum(['spam', 'nudity', 'harassment', 'scam_link', 'other'])
  .meta({ id: 'ReportReason' });

const actionSchema = z
  .enum(['dismiss', 'hide', 'suspend', 'restore', 'unsuspend'])
  .meta({ id: 'ModerationAction' });

const contentStatusSchema = z
  .enum(['visible', 'under_review', 'removed', 'deleted'])
  .meta({ id: 'ContentStatus' });

const targetSchema = z.object({
  targetType: z.enum(['user', 'look', 'comment', 'message']).meta({ id: 'ReportTargetType' }),
  targetId: idSchema,
});

export const createReportRequestSchema = targetSchema
  .extend({ reason: reasonSchema, note: createOptionalTextSchema(MAX_NOTE_LENGTH) })
  .meta({ id: 'CreateReportRequest' });

export const moderationActionRequestSchema = targetSchema
  .extend({ action: actionSchema })
  .meta({ id: 'ModerationActionRequest' });

export const reportGroupQuerySchema = pageQuerySchema.extend({
  state: z.enum(['open', 'resolved']).meta({ id: 'ReportGroupState' }).default('open'),
});

const previewSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('profile'),
      ...userSummarySchema.omit({ id: true }).shape,
      bio: z.string().nullable(),
    }),
    z.object({ kind: z.literal('look'), caption: z.string(), photos: z.array(lookPhotoSchema) }),
    z.object({ kind: z.literal('text'), body: z.string() }),
    z.object({
      kind: z.literal('voice'),
      audioUrl: z.string(),
      durationSec: z.int(),
      waveform: waveformSchema.nullable(),
    }),
  ])
  .meta({ id: 'ReportPreview' });

const reportSchema = z
  .object({
    id: idSchema,
    reporter: userSummarySchema,
    reason: reasonSchema,
    note: z.string().nullable(),
    state: z.enum(['open', 'dismissed', 'actioned']),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Report' });

const historyEntrySchema = z
  .object({
    id: idSchema,
    action: actionSchema,
    moderator: userSummarySchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'ModerationHistoryEntry' });

const reportGroupSchema = targetSchema
  .extend({
    author: userSummarySchema,
    authorStatus: z.enum(['active', 'suspended', 'deleted']),
    contentStatus: contentStatusSchema.nullable().describe('Null when the target is a user'),
    preview: previewSchema
      .nullable()
      .describe('The target as last reported; null once the evidence is deleted'),
    earlierPreviews: z.array(previewSchema).describe('Versions reported before an edit'),
    lastReportedAt: timestampSchema,
    reportCount: z.int(),
    reasonCounts: z.array(z.object({ reason: reasonSchema, count: z.int() })),
    reports: z.array(reportSchema).describe('The newest reports; `reportCount` counts all'),
    history: z.array(historyEntrySchema).describe('Newest first'),
    availableActions: z.array(actionSchema),
  })
  .meta({ id: 'ReportGroup' });

export const reportGroupPageSchema = createPageSchema(reportGroupSchema).meta({
  id: 'ReportGroupPage',
});

export const moderationSummarySchema = z
  .object({ openCount: z.int().describe('Targets with open reports, counted up to 100') })
  .meta({ id: 'ModerationSummary' });

export type ReportTarget = z.infer<typeof targetSchema>;
export type ContentStatus = z.infer<typeof contentStatusSchema>;
export type ReportPreview = z.infer<typeof previewSchema>;
export type CreateReportRequest = z.infer<typeof createReportRequestSchema>;
export type ModerationActionRequest = z.infer<typeof moderationActionRequestSchema>;
export type ReportGroupQuery = z.infer<typeof reportGroupQuerySchema>;
