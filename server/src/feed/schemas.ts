import { z } from 'zod';
import { pageSizeSchema } from '../http/pagination.js';
import { idSchema } from '../http/schemas.js';
import { lookSchema } from '../looks/schemas.js';

const DEFAULT_FEED_PAGE_SIZE = 10;
const MAX_EXCLUDED_LOOK_COUNT = 100;

const feedModeSchema = z.enum(['for_you', 'following']).meta({ id: 'FeedMode' });

export const feedQuerySchema = z.object({
  mode: feedModeSchema.default('for_you'),
  limit: pageSizeSchema.default(DEFAULT_FEED_PAGE_SIZE),
  excludedLookIds: z
    .string()
    .optional()
    .transform((ids) => (ids ? ids.split(',') : []))
    .pipe(z.array(idSchema).max(MAX_EXCLUDED_LOOK_COUNT))
    .describe(
      `Up to ${MAX_EXCLUDED_LOOK_COUNT} comma-separated ids of looks that the client holds`,
    ),
});

export const feedPageSchema = z.object({ items: z.array(lookSchema) }).meta({ id: 'FeedPage' });

export type FeedQuery = z.infer<typeof feedQuerySchema>;
