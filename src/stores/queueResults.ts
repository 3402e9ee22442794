import type { QueryKey } from '@tanstack/react-query';

import { getErrorMessage } from '../services/api/errorMessages';
import { queryClient, refreshQueries } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { showErrorToast } from '../services/toast';
import type { CollectionList, Profile } from '../types/api.generated';
import { applyActionsToCollections } from '../utils/collections';
import {
  applyActionToLook,
  applyActionToOwnProfile,
  applyActionToProfile,
  type FollowAction,
  type LookAction,
  type QueuedAction,
} from '../utils/queuedActions';
import { applyFollowToFeed, excludeRefusedLook, revalidateCard } from './feedLoader';
import { countAddedThings, findCachedLook, setListMembership, updateCachedLook } from './lookCache';
import { getSession } from './sessionStore';
import { applyFollowToUserLists } from './userListCache';

function getAffectedQueryKeys(action: QueuedAction): QueryKey[] {
  if (action.type === 'follow') return [queryKeys.profiles];
  const lookKeys = [queryKeys.look(action.lookId), queryKeys.lookLists, queryKeys.collections];
  return action.type === 'vote' ? [...lookKeys, queryKeys.profiles] : lookKeys;
}

function refreshAffectedQueries(action: QueuedAction): void {
  if (action.type === 'vote')
    queryClient.removeQueries({ queryKey: queryKeys.swipedLook(action.lookId) });
  void refreshQueries(...getAffectedQueryKeys(action));
}

function updateCachedProfile(userId: string, update: (profile: Profile) => Profile): void {
  queryClient.setQueryData<Profile>(
    queryKeys.profile(userId),
    (profile) => profile && update(profile),
  );
}

function cacheFollowAction(action: FollowAction): void {
  const viewerId = getSession()?.user.id;
  if (viewerId)
    updateCachedProfile(viewerId, (profile) => applyActionToOwnProfile(profile, action));
  updateCachedProfile(action.userId, (profile) => applyActionToProfile(profile, action));
  applyFollowToUserLists(action.userId, action.isFollowing);
  applyFollowToFeed(action.userId, action.isFollowing);
}

function cacheLookAction(action: LookAction): void {
  const addedThingCount = countAddedThings([action]);
  queryClient.setQueryData<CollectionList>(
    queryKeys.collections,
    (list) => list && applyActionsToCollections(list, [action], addedThingCount),
  );

  const look = findCachedLook(action.lookId);
  if (!look) return;
  const updatedLook = applyActionToLook(look, action);
  updateCachedLook(look.id, (cachedLook) => applyActionToLook(cachedLook, action));
  if (action.type === 'save') {
    setListMembership(queryKeys.collectionLooks(action.collectionId), updatedLook, action.isSaved);
    return;
  }
  setListMembership(queryKeys.thingLooks, updatedLook, action.value === 'thing');
  updateCachedProfile(look.creator.id, (profile) => ({
    ...profile,
    thingScore: profile.thingScore + addedThingCount,
  }));
}

/** Writes the action into the caches, so that no screen reverts while its data is refetched. */
export function handleAcceptedAction(action: QueuedAction): void {
  if (action.type === 'follow') cacheFollowAction(action);
  else cacheLookAction(action);
  refreshAffectedQueries(action);
}

export function handleRefusedAction(action: QueuedAction, error: unknown): void {
  const isUndo = action.type === 'vote' && action.value === null;
  showErrorToast(
    `${isUndo ? 'Undo' : `A ${action.type}`} didn't go through. ${getErrorMessage(error)}`,
  );
  if (action.type === 'vote') excludeRefusedLook(action.lookId);
  if (action.type === 'save') void revalidateCard(action.lookId);
  if (action.type === 'follow') void refreshQueries(queryKeys.userLists);
  refreshAffectedQueries(action);
}
