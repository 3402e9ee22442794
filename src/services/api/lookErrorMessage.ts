import type { EditablePhoto } from '../../utils/lookEditing';
import { ApiError } from './apiError';
import { getErrorMessage } from './errorMessages';

const TAG_PATH_PATTERN = /^photos\.(\d+)\.tags\.(\d+)\./;

/** Like getErrorMessage, and names the caption or the tag when the API refused one. */
export function getLookErrorMessage(error: unknown, photos: EditablePhoto[]): string {
  const fieldErrors = error instanceof ApiError ? Object.entries(error.fields) : [];

  for (const [path, message] of fieldErrors) {
    if (path === 'caption') return `Caption: ${message}`;
    const [, photoIndex, tagIndex] = TAG_PATH_PATTERN.exec(path) ?? [];
    const tag = photos[Number(photoIndex)]?.tags[Number(tagIndex)];
    if (tag) return `${tag.name.trim()}, on photo ${Number(photoIndex) + 1}: ${message}`;
  }
  return getErrorMessage(error);
}
