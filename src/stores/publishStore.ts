import { CommonActions } from '@react-navigation/native';
import { create } from 'zustand';

import { hasErrorCode } from '../services/api/apiError';
import { getLook } from '../services/api/looksApi';
import { navigationRef } from '../services/navigationRef';
import { queryClient } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { showErrorToast, showSuccessToast } from '../services/toast';
import type { Look } from '../types/api.generated';
import { refreshLookLists } from './lookCache';
import { deleteLookDraft, useLookDraftStore } from './lookDraftStore';
import { hasDraftPhotos, submitLookDraft } from './lookSubmission';
import { useSessionStore } from './sessionStore';

type PublishState = {
  /** Null unless the draft is being published. */
  attempt: AbortController | null;
  /** Includes the uploaded fraction of the current photo. */
  uploadedPhotoCount: number;
  /** Why the last attempt failed, or null. */
  error: unknown;
};

const IDLE_STATE: PublishState = { attempt: null, uploadedPhotoCount: 0, error: null };

/** Lives outside the Create screens, so that publishing continues when the user leaves them. */
export const usePublishStore = create(() => IDLE_STATE);

/** Stops the current attempt before its next request, and clears the last error. */
export function resetPublishing(): void {
  usePublishStore.getState().attempt?.abort();
  usePublishStore.setState(IDLE_STATE);
}

useSessionStore.subscribe(({ session }) => {
  if (!session) resetPublishing();
});

function isCreateRoute(route?: { name: string }): boolean {
  return route?.name === 'NewLook' || route?.name === 'TagProducts';
}

function replaceCreateScreens(lookId: string): void {
  navigationRef.dispatch((state) => {
    const routes = [
      ...state.routes.filter((route) => !isCreateRoute(route)),
      { name: 'LookDetail', params: { lookId } },
    ];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}

async function completePublishing(look: Look): Promise<void> {
  queryClient.setQueryData(queryKeys.look(look.id), look);
  if (isCreateRoute(navigationRef.getCurrentRoute())) replaceCreateScreens(look.id);
  showSuccessToast('Your look is live');
  resetPublishing();
  await Promise.all([deleteLookDraft(), refreshLookLists()]);
}

export async function publishLookDraft(): Promise<void> {
  if (usePublishStore.getState().attempt) return;
  const attempt = new AbortController();
  const { signal } = attempt;
  usePublishStore.setState({ ...IDLE_STATE, attempt });

  try {
    const look = await submitLookDraft({
      signal,
      onProgress: (uploadedPhotoCount) => {
        if (!signal.aborted) usePublishStore.setState({ uploadedPhotoCount });
      },
    });
    if (!signal.aborted) void completePublishing(look);
  } catch (error) {
    if (signal.aborted) return;
    usePublishStore.setState({ ...IDLE_STATE, error });
    if (!isCreateRoute(navigationRef.getCurrentRoute())) {
      showErrorToast("Your look didn't finish publishing. Tap + to retry.");
    }
  }
}

/** Finds out whether a publish request that got no response created the look. */
export async function confirmSubmission(): Promise<void> {
  const { lookId } = useLookDraftStore.getState();
  const look = await getLook(lookId).catch((error: unknown) => {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  });

  const isSuperseded =
    usePublishStore.getState().attempt !== null || useLookDraftStore.getState().lookId !== lookId;
  if (isSuperseded) return;
  // A look with other photos comes from an earlier request, and the next attempt replaces it.
  if (look && hasDraftPhotos(look)) await completePublishing(look);
  else useLookDraftStore.setState({ submission: 'notFound' });
}
