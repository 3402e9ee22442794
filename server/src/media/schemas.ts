import { z } from 'zod';
import { idSchema } from '../http/schemas.js';

export type UploadedFile = { path: string; size: number };

const WAVEFORM_LEVEL_COUNT = 40;

const mediaKindSchema = z.enum(['photo', 'avatar', 'voice']).meta({ id: 'MediaKind' });

export const uploadRequestSchema = z.object({
  kind: mediaKindSchema,
  file: z
    .custom<UploadedFile>((file) => file !== undefined, 'Choose a file')
    .meta({ type: 'string', format: 'binary' }),
});

export const mediaSchema = z
  .object({
    id: idSchema,
    url: z.string(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    durationSec: z.int().nullable(),
  })
  .meta({ id: 'Media' });

export const fileNameParamsSchema = z.object({
  fileName: z.string().regex(/^[a-z0-9-]{1,80}\.(webp|m4a)$/),
});

/** The levels that were metered while a voice clip was recorded. */
export const waveformSchema = z.array(z.int().min(0).max(100)).length(WAVEFORM_LEVEL_COUNT);

export type UploadRequest = z.infer<typeof uploadRequestSchema>;
