import { randomUUID } from 'node:crypto';

import { media } from '../records';
import { createTable } from '../table';
import type { RouteHandlers } from '../types';

// Uploads are not decoded, so every image and every voice clip has the same measurements.
const IMAGE_MEASUREMENTS = { width: 1080, height: 1440, durationSec: null };
const VOICE_MEASUREMENTS = { width: null, height: null, durationSec: 5 };

const contentsByFileName = createTable<string>();

export const mediaRoutes: RouteHandlers = {
  'POST /media': ({ body }) => {
    const id = randomUUID();
    const measurements = body.kind === 'voice' ? VOICE_MEASUREMENTS : IMAGE_MEASUREMENTS;
    const upload = { id, url: `/media/${id}`, ...measurements };
    media.set(id, upload);
    contentsByFileName.set(id, body.file);
    return upload;
  },

  'GET /media/{fileName}': ({ params }) => contentsByFileName.getOrThrow(params.fileName),
};
