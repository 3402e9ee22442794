import { useQueries } from '@tanstack/react-query';

import { type DraftPhoto, hasLookDraft, useLookDraftStore } from '../stores/lookDraftStore';
import { usePublishStore } from '../stores/publishStore';
import type { EditablePhoto } from '../utils/lookEditing';
import { createFileUriQuery } from './useFileUri';

export type ResolvedDraftPhoto = DraftPhoto & EditablePhoto;

/** The draft, with the current URI of each photo's file. */
export function useLookDraft() {
  const draft = useLookDraftStore();
  const isPublishing = usePublishStore(({ attempt }) => attempt !== null);
  const fileUris = useQueries({
    queries: draft.photos.map(({ path }) => createFileUriQuery(path)),
  });

  return {
    caption: draft.caption,
    photos: draft.photos.map((photo, index): ResolvedDraftPhoto => ({
      ...photo,
      url: fileUris[index]?.data,
    })),
    isEmpty: !hasLookDraft(draft),
    isLocked: isPublishing || draft.submission === 'unconfirmed',
  };
}
