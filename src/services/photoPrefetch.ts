import { Image } from 'expo-image';

import type { Look } from '../types/api.generated';
import { resolveMediaUrl } from './api/apiClient';

/** Downloads everything that the looks' cards show to the disk cache, first photos first. */
export async function prefetchLookPhotos(looks: Look[]): Promise<void> {
  const urls = [
    ...looks.flatMap((look) => look.photos.slice(0, 1).map((photo) => photo.url)),
    ...looks.flatMap((look) => look.creator.avatarUrl ?? []),
    ...looks.flatMap((look) => look.photos.slice(1).map((photo) => photo.url)),
  ];
  await Promise.all(urls.map((url) => Image.prefetch(resolveMediaUrl(url), 'disk')));
}
