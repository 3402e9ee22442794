import type { Media, MediaKind } from '../../types/api.generated';
import { getAppServices } from '../appServices';
import { apiClient } from './apiClient';

const UPLOAD_TIMEOUT_MS = 120_000;

// An upload can still fail after its last byte was sent.
const MAX_PENDING_PROGRESS = 0.99;

/** Uploads the FileStorage file at `path`. `onProgress` receives a fraction from 0 to 1. */
export async function uploadMedia(
  kind: MediaKind,
  path: string,
  onProgress?: (fraction: number) => void,
): Promise<Media> {
  const form = new FormData();
  form.append('kind', kind);
  form.append('file', await getAppServices().fileStorage.createUploadPart(path));
  const { data } = await apiClient.postForm<Media>('/media', form, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(Math.min(event.progress ?? 0, MAX_PENDING_PROGRESS)),
  });
  return data;
}
