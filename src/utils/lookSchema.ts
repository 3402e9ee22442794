import { z } from 'zod';

import type { Look } from '../types/api.generated';

const tagSchema = z.object({
  id: z.string(),
  x: z.number(),
  y: z.number(),
  name: z.string(),
  url: z.string(),
  brand: z.string().nullable(),
  priceText: z.string().nullable(),
  couponCode: z.string().nullable(),
});

const photoSchema = z.object({
  id: z.string(),
  url: z.string(),
  thumbnailUrl: z.string(),
  thumbhash: z.string(),
  width: z.number(),
  height: z.number(),
  tags: z.array(tagSchema),
});

/** Validates a look that is read back from the device. */
export const lookSchema: z.ZodType<Look> = z.object({
  id: z.string(),
  creator: z.object({
    id: z.string(),
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
  }),
  caption: z.string(),
  status: z.literal('published'),
  hiddenReason: z.null(),
  createdAt: z.string(),
  thingCount: z.number(),
  nothingCount: z.number(),
  commentCount: z.number(),
  viewerVote: z.enum(['thing', 'nothing']).nullable(),
  viewerCollectionIds: z.array(z.string()),
  photos: z.array(photoSchema).min(1),
});
