import { z } from 'zod';
import { createRequiredTextSchema, idSchema } from '../http/schemas.js';
import { lookPhotoSchema } from '../looks/schemas.js';

const MAX_COLLECTION_NAME_LENGTH = 40;

/** Counting checks the visibility of each look, so it stops here. */
export const MAX_REPORTED_LOOK_COUNT = 1000;

export const collectionRequestSchema = z.object({
  name: createRequiredTextSchema(MAX_COLLECTION_NAME_LENGTH, 'Enter a name'),
});

export const collectionItemParamsSchema = z.object({ id: idSchema, lookId: idSchema });

const coverPhotoSchema = lookPhotoSchema
  .pick({ thumbnailUrl: true, thumbhash: true })
  .meta({ id: 'CoverPhoto' });

const collectionPreviewSchema = z
  .object({
    lookCount: z.int().describe(`Visible looks, counted up to ${MAX_REPORTED_LOOK_COUNT}`),
    coverPhotos: z.array(coverPhotoSchema).describe('From the most recently added looks'),
  })
  .meta({ id: 'CollectionPreview' });

export const collectionSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    isDefault: z.boolean(),
    ...collectionPreviewSchema.shape,
  })
  .meta({ id: 'Collection' });

export const collectionListSchema = z
  .object({ items: z.array(collectionSchema), thingLooks: collectionPreviewSchema })
  .meta({ id: 'CollectionList' });

export type CoverPhoto = z.infer<typeof coverPhotoSchema>;
