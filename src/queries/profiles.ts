import { usePendingActions } from '../hooks/usePendingActions';
import { getProfile } from '../services/api/usersApi';
import { queryKeys } from '../services/queryKeys';
import { applyActionToProfile } from '../utils/queuedActions';
import { useScreenQuery } from './useScreenQuery';

/** Loads a profile, with the viewer's queued follows applied. */
export function useProfile(userId: string) {
  const followActions = usePendingActions((action) => action.type === 'follow');
  return useScreenQuery({
    queryKey: queryKeys.profile(userId),
    queryFn: () => getProfile(userId),
    select: (profile) => followActions.reduce(applyActionToProfile, profile),
  });
}
