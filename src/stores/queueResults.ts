import type { QueryKey } from '@tanstack/react-query';

import { getErrorMessage } from '../services/api/errorMessages';
import { queryClient, refreshQueries } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { showErrorToast } from '../services/toast';
import type { Look, Profile } from '../types/api.generated';
import { applyActionToLook, applyActionToProfile, type QueuedAction } from '../utils/queuedActions';
import { excludeRefusedLook, resetFeed } from './feedLoader';
import { updateCachedLook } from './lookCache';
import { applyFollowToUserLists } from './userListCache';

const REFUSAL_TITLES: Record<QueuedAction['type'], string> = {
  vote: "A vote didn't go through.",
  save: "A save didn't go through.",
  follow: "A follow didn't go through.",
};

function getAffectedQueryKeys(action: QueuedAction): QueryKey[] {
  if (action.type === 'follow') return [queryKeys.profiles];
  const lookKeys = [queryKeys.look(action.lookId), queryKeys.lookLists, queryKeys.collections];
  return action.type === 'vote' ? [...lookKeys, queryKeys.profiles] : lookKeys;
}

function updateCachedProfile(userId: string, update: (profile: Profile) => Profile): void {
  queryClient.setQueryData<Profile>(
    queryKeys.profile(userId),
    (profile) => profile && update(profile),
  );
}

function updateCreatorScore(look: Look, action: QueuedAction): void {
  const scoreChange = applyActionToLook(look, action).thingCount - look.thingCount;
  updateCachedProfile(look.creator.id, (profile) => ({
    ...profile,
    thingScore: profile.thingScore + scoreChange,
  }));
}

/** Writes the action into the caches, so that no screen reverts while its data is refetched. */
export function handleAcceptedAction(action: QueuedAction): void {
  if (action.type === 'follow') {
    updateCachedProfile(action.userId, (profile) => applyActionToProfile(profile, action));
    // The lists are not refetched, so that no row moves or vanishes under the finger.
    applyFollowToUserLists(action.userId, action.isFollowing);
    resetFeed('following');
  } else {
    const detailLook = queryClient.getQueryData<Look>(queryKeys.look(action.lookId));
    if (detailLook) updateCreatorScore(detailLook, action);
    updateCachedLook(action.lookId, (look) => applyActionToLook(look, action));
  }
  void refreshQueries(...getAffectedQueryKeys(action));
}

export function handleRefusedAction(action: QueuedAction, error: unknown): void {
  if (action.type === 'vote') excludeRefusedLook(action.lookId);
  if (action.type === 'follow') void refreshQueries(queryKeys.userLists);
  showErrorToast(`${REFUSAL_TITLES[action.type]} ${getErrorMessage(error)}`);
  void refreshQueries(...getAffectedQueryKeys(action));
}
