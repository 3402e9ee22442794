import { randomUUID } from 'expo-crypto';

import { hasErrorCode, isRefusal } from '../services/api/apiError';
import { createLook, deleteLook, updateLook } from '../services/api/looksApi';
import { uploadMedia } from '../services/api/mediaApi';
import { getAppServices } from '../services/appServices';
import type { CreateLookRequest, Look } from '../types/api.generated';
import {
  clearDraftUploads,
  type DraftPhoto,
  updateDraftPhoto,
  useLookDraftStore,
} from './lookDraftStore';

export class MissingFileError extends Error {}

class OutdatedLookError extends Error {}

export class PhotoUploadError extends Error {
  readonly photoId: string;

  constructor(photo: DraftPhoto, cause: unknown) {
    super(`Upload failed for path ${photo.path}`, { cause });
    this.photoId = photo.id;
  }
}

type SubmitOptions = {
  signal: AbortSignal;
  /** Receives 1.5 when one photo and half of the next one are uploaded. */
  onProgress: (uploadedPhotoCount: number) => void;
};

// React Native's AbortSignal has no throwIfAborted.
function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('Submission was aborted through its signal');
}

async function uploadPhoto(photo: DraftPhoto, onProgress: (fraction: number) => void) {
  try {
    // A native upload reports a missing file as a network error.
    const fileUri = await getAppServices().fileStorage.getFileUri(photo.path);
    if (fileUri === null) throw new MissingFileError(`No file exists at path ${photo.path}`);

    const { id: mediaId } = await uploadMedia('photo', photo.path, onProgress);
    updateDraftPhoto(photo.id, { mediaId });
    return mediaId;
  } catch (error) {
    throw new PhotoUploadError(photo, error);
  }
}

/** Whether `look` has exactly the draft's photos, in order. A photo's id is that of its upload. */
export function hasDraftPhotos(look: Look): boolean {
  const draftMediaIds = useLookDraftStore.getState().photos.map(({ mediaId }) => mediaId);
  return look.photos.map(({ id }) => id).join() === draftMediaIds.join();
}

/** The API answers a repeated id with the first result, which lacks the edits made since. */
async function applyLaterEdits(look: Look, { caption, photos }: CreateLookRequest): Promise<Look> {
  // A published look's photos cannot be edited, so the look is replaced.
  if (!hasDraftPhotos(look)) {
    await deleteLook(look.id);
    throw new OutdatedLookError(`Look ${look.id} was deleted because its photos were outdated`);
  }
  const publishedPhotos = photos.map(({ mediaId, tags = [] }) => ({ id: mediaId, tags }));
  return updateLook(look.id, { caption, photos: publishedPhotos });
}

async function uploadAndCreateLook({ signal, onProgress }: SubmitOptions): Promise<Look> {
  const { lookId, caption, photos, submission } = useLookDraftStore.getState();
  const request: CreateLookRequest = { id: lookId, caption, photos: [] };

  for (const [photoIndex, photo] of photos.entries()) {
    const mediaId =
      photo.mediaId ?? (await uploadPhoto(photo, (fraction) => onProgress(photoIndex + fraction)));
    assertNotAborted(signal);
    request.photos.push({ mediaId, tags: photo.tags });
    onProgress(photoIndex + 1);
  }

  useLookDraftStore.setState({ submission: 'unconfirmed' });
  try {
    const look = await createLook(request);
    assertNotAborted(signal);
    // A timed-out request can still complete after the check that did not find its look.
    return submission === 'notFound' ? await applyLaterEdits(look, request) : look;
  } catch (error) {
    assertNotAborted(signal);
    if (isRefusal(error) || hasErrorCode(error, 'look_limit_reached'))
      useLookDraftStore.setState({ submission });
    throw error;
  }
}

/** Uploads the draft's photos that have no upload yet, then creates the look. */
export async function submitLookDraft(options: SubmitOptions): Promise<Look> {
  try {
    return await uploadAndCreateLook(options);
  } catch (error) {
    // not_found: an earlier attempt published this id, and the user has deleted that look.
    const isLookIdUsed =
      error instanceof OutdatedLookError ||
      hasErrorCode(error, 'not_found') ||
      hasErrorCode(error, 'id_conflict');
    if (!isLookIdUsed && !hasErrorCode(error, 'media_expired')) throw error;

    if (isLookIdUsed) useLookDraftStore.setState({ lookId: randomUUID(), submission: 'none' });
    clearDraftUploads();
    return uploadAndCreateLook(options);
  }
}
