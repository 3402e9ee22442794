import { keepPreviousData } from '@tanstack/react-query';

import { useCurrentUser } from '../hooks/useCurrentUser';
import { usePendingActions } from '../hooks/usePendingActions';
import {
  type FollowRelation,
  getFollowList,
  getProfile,
  searchUsers,
} from '../services/api/usersApi';
import { queryKeys } from '../services/queryKeys';
import type { Profile } from '../types/api.generated';
import { applyActionToProfile, type QueuedAction } from '../utils/queuedActions';
import { usePagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';

/** A follow is queued only when it changes the state, so each one moves the count by one. */
function applyActionToOwnProfile(profile: Profile, action: QueuedAction): Profile {
  if (action.type !== 'follow') return profile;
  const countChange = action.isFollowing ? 1 : -1;
  return { ...profile, followingCount: Math.max(profile.followingCount + countChange, 0) };
}

/** Loads a profile, with the viewer's queued follows applied. */
export function useProfile(userId: string) {
  const applyAction =
    useCurrentUser().id === userId ? applyActionToOwnProfile : applyActionToProfile;
  const followActions = usePendingActions((action) => action.type === 'follow');
  return useScreenQuery({
    queryKey: queryKeys.profile(userId),
    queryFn: () => getProfile(userId),
    select: (profile) => followActions.reduce(applyAction, profile),
  });
}

export function useFollowList(userId: string, relation: FollowRelation) {
  return usePagedQuery(queryKeys.followList(userId, relation), (cursor) =>
    getFollowList(userId, relation, cursor),
  );
}

/** An empty `query` returns suggested creators. */
export function useUserSearch(query: string) {
  return usePagedQuery(queryKeys.userSearch(query), () => searchUsers(query), {
    placeholderData: keepPreviousData,
  });
}
