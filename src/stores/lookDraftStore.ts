import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { getAppServices } from '../services/appServices';
import type { LocalPhoto } from '../services/photoConversion';
import { draftTagSchema, MAX_PHOTO_COUNT } from '../utils/lookEditing';
import { moveItem } from '../utils/photoGrid';
import { createUserStore } from './createUserStore';
import { saveUserFile } from './userFiles';

const draftPhotoSchema = z.object({
  id: z.string(),
  /** A FileStorage path. */
  path: z.string(),
  width: z.number(),
  height: z.number(),
  /** Set once the file is uploaded. */
  mediaId: z.string().nullable(),
  tags: z.array(draftTagSchema),
});

const lookDraftSchema = z.object({
  /** The same for every attempt, so that the API publishes the draft once. */
  lookId: z.string(),
  caption: z.string(),
  photos: z.array(draftPhotoSchema),
  /**
   * `unconfirmed`: a publish request has no known outcome, so the draft cannot be edited.
   * `notFound`: a later check did not find the look.
   */
  submission: z.enum(['none', 'unconfirmed', 'notFound']),
});

export type DraftPhoto = z.infer<typeof draftPhotoSchema>;
type LookDraft = z.infer<typeof lookDraftSchema>;

function createEmptyDraft(): LookDraft {
  return { lookId: randomUUID(), caption: '', photos: [], submission: 'none' };
}

export const useLookDraftStore = createUserStore('lookDraft', lookDraftSchema, createEmptyDraft);

export function hasLookDraft(draft = useLookDraftStore.getState()): boolean {
  return draft.photos.length > 0 || draft.caption.trim() !== '';
}

function updatePhotos(update: (photos: DraftPhoto[]) => DraftPhoto[]): void {
  useLookDraftStore.setState(({ photos }) => ({ photos: update(photos) }));
}

function deletePhotoFile({ path }: DraftPhoto): Promise<void> {
  return getAppServices().fileStorage.deleteFile(path);
}

export function setDraftCaption(caption: string): void {
  useLookDraftStore.setState({ caption });
}

export async function addDraftPhoto({ uri, width, height }: LocalPhoto): Promise<void> {
  // An import that outlived its screen can fill the draft while another one runs.
  if (useLookDraftStore.getState().photos.length >= MAX_PHOTO_COUNT) {
    throw new Error(`Cannot add uri ${uri}: the draft has ${MAX_PHOTO_COUNT} photos`);
  }
  const path = await saveUserFile(uri, 'jpg');
  updatePhotos((photos) => [
    ...photos,
    { id: randomUUID(), path, width, height, mediaId: null, tags: [] },
  ]);
}

export function updateDraftPhoto(photoId: string, changes: Partial<DraftPhoto>): void {
  updatePhotos((photos) =>
    photos.map((photo) => (photo.id === photoId ? { ...photo, ...changes } : photo)),
  );
}

export function moveDraftPhoto(fromIndex: number, toIndex: number): void {
  updatePhotos((photos) => moveItem(photos, fromIndex, toIndex));
}

export async function removeDraftPhoto(photo: DraftPhoto): Promise<void> {
  updatePhotos((photos) => photos.filter(({ id }) => id !== photo.id));
  await deletePhotoFile(photo);
}

export function clearDraftUploads(): void {
  updatePhotos((photos) => photos.map((photo) => ({ ...photo, mediaId: null })));
}

export async function deleteLookDraft(): Promise<void> {
  const { photos } = useLookDraftStore.getState();
  useLookDraftStore.setState(createEmptyDraft());
  await Promise.all(photos.map(deletePhotoFile));
}
