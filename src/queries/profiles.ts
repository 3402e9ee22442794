import { keepPreviousData } from '@tanstack/react-query';

import { useCurrentUser } from '../hooks/useCurrentUser';
import { usePendingActions, usePendingThingCount } from '../hooks/usePendingActions';
import {
  type FollowRelation,
  getFollowList,
  getProfile,
  searchUsers,
} from '../services/api/usersApi';
import { queryKeys } from '../services/queryKeys';
import { applyActionToOwnProfile, applyActionToProfile } from '../utils/queuedActions';
import { usePagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';

/** Loads a profile, with the viewer's queued follows and votes applied. */
export function useProfile(userId: string) {
  const applyAction =
    useCurrentUser().id === userId ? applyActionToOwnProfile : applyActionToProfile;
  const followActions = usePendingActions((action) => action.type === 'follow');
  const addedThingCount = usePendingThingCount(userId);
  return useScreenQuery({
    queryKey: queryKeys.profile(userId),
    queryFn: () => getProfile(userId),
    select: (profile) => ({
      ...followActions.reduce(applyAction, profile),
      thingScore: profile.thingScore + addedThingCount,
    }),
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
