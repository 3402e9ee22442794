import { z } from 'zod';
import { timestampSchema } from '../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

export const scorePeriodSchema = z.enum(['weekly', 'alltime']).meta({ id: 'ScorePeriod' });

export const leaderboardQuerySchema = z.object({ period: scorePeriodSchema.default('weekly') });

const leaderboardEntrySchema = z
  .object({ rank: z.int(), score: z.int(), user: userSummarySchema })
  .meta({ id: 'LeaderboardEntry' });

export const leaderboardSchema = z
  .object({
    items: z.array(leaderboardEntrySchema),
    viewerEntry: leaderboardEntrySchema.nullable().describe('Null when the viewer is unranked'),
    computedAt: timestampSchema.nullable().describe("Null until the period's first snapshot"),
    resetsAt: timestampSchema.nullable().describe('Null for the all-time board'),
  })
  .meta({ id: 'Leaderboard' });
