import { useQueries } from '@tanstack/react-query';

import { getAppServices } from '../services/appServices';
import { queryKeys } from '../services/queryKeys';
import { type DraftPhoto, hasLookDraft, useLookDraftStore } from '../stores/lookDraftStore';
import { usePublishStore } from '../stores/publishStore';
import type { EditablePhoto } from '../utils/lookEditing';

export type ResolvedDraftPhoto = DraftPhoto & EditablePhoto;

/** The draft, with the current URI of each photo's file. */
export function useLookDraft() {
  const draft = useLookDraftStore();
  const isPublishing = usePublishStore(({ attempt }) => attempt !== null);
  const fileUris = useQueries({
    queries: draft.photos.map(({ path }) => ({
      queryKey: queryKeys.fileUri(path),
      queryFn: () => getAppServices().fileStorage.getFileUri(path),
    })),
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
