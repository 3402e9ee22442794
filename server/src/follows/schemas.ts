import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { createTextSchema } from '../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const MAX_SEARCH_QUERY_LENGTH = 100;

const listedUserSchema = z
  .object({
    ...userSummarySchema.shape,
    isFollowing: z.boolean().describe('Whether the viewer follows this user'),
  })
  .meta({ id: 'ListedUser' });

export const userPageSchema = createPageSchema(listedUserSchema).meta({ id: 'UserPage' });

export const userSearchQuerySchema = z.object({
  query: createTextSchema(MAX_SEARCH_QUERY_LENGTH)
    .default('')
    .transform((query) => query.replace(/^@\s*/, '')),
  limit: pageQuerySchema.shape.limit,
});

export type UserSearchQuery = z.infer<typeof userSearchQuerySchema>;
