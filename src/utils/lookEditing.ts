import { z } from 'zod';

import type { Look, UpdateLookRequest } from '../types/api.generated';
import type { Point, Size } from './tagGeometry';
import { createTextSchema } from './text';

export const MAX_CAPTION_LENGTH = 300;
export const MAX_PHOTO_COUNT = 5;
export const MAX_TAGS_PER_PHOTO = 10;

const PHOTO_CENTER = { x: 0.5, y: 0.5 };
const MIN_TAG_DISTANCE = 0.1;
const DEFAULT_TAG_POSITIONS = [0.5, 0.25, 0.75].flatMap((x) =>
  [0.5, 0.3, 0.7, 0.9].map((y) => ({ x, y })),
);

const captionSchema = createTextSchema(MAX_CAPTION_LENGTH);

/** A tag as typed, which may not be valid yet. */
export const draftTagSchema = z.object({
  id: z.string(),
  x: z.number(),
  y: z.number(),
  url: z.string(),
  name: z.string(),
  brand: z.string(),
  priceText: z.string(),
  couponCode: z.string(),
});

export type DraftTag = z.infer<typeof draftTagSchema>;

/** A photo of a draft or of a published look. */
export type EditablePhoto = Size & {
  id: string;
  /** Undefined while a draft file's URI resolves, null when the file is missing. */
  url: string | null | undefined;
  thumbhash?: string;
  tags: DraftTag[];
};

export type EditableLook = { caption: string; photos: EditablePhoto[] };

export function getCaptionError(caption: string): string | undefined {
  return captionSchema.safeParse(caption).error?.issues[0]?.message;
}

/** Returns a position that no dot covers, for a tag that is added without pointing at the photo. */
export function findFreePosition(tags: Point[]): Point {
  const isFree = ({ x, y }: Point) =>
    tags.every((tag) => Math.hypot(tag.x - x, tag.y - y) >= MIN_TAG_DISTANCE);
  return DEFAULT_TAG_POSITIONS.find(isFree) ?? PHOTO_CENTER;
}

export function createEditableLook({ caption, photos }: Look): EditableLook {
  return {
    caption,
    photos: photos.map((photo) => ({
      ...photo,
      tags: photo.tags.map((tag) => ({
        ...tag,
        brand: tag.brand ?? '',
        priceText: tag.priceText ?? '',
        couponCode: tag.couponCode ?? '',
      })),
    })),
  };
}

export function createUpdateRequest({ caption, photos }: EditableLook): UpdateLookRequest {
  return { caption, photos: photos.map(({ id, tags }) => ({ id, tags })) };
}
