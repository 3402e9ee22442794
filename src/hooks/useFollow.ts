import { requestNotificationPermission } from '../stores/notificationPermission';
import { enqueueAction } from '../stores/queueStore';
import type { ListedUser } from '../types/api.generated';
import { usePendingActions } from './usePendingActions';

/** The viewer's follow state for `user`, with queued changes applied. */
export function useFollow(user: ListedUser) {
  const lastAction = usePendingActions(
    (action) => action.type === 'follow' && action.userId === user.id,
  ).at(-1);
  const { isFollowing } = lastAction?.type === 'follow' ? lastAction : user;

  function toggleFollow() {
    enqueueAction({ type: 'follow', userId: user.id, isFollowing: !isFollowing });
    if (!isFollowing) requestNotificationPermission();
  }

  return { isFollowing, toggleFollow };
}
