import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ListedUser } from '../../types/api.generated';
import { FollowButton } from '../profile/FollowButton';
import { UserRow } from './UserRow';

type Props = {
  user: ListedUser;
};

export function FollowableUserRow({ user }: Props) {
  const isViewer = useCurrentUser().id === user.id;

  return <UserRow user={user} trailing={!isViewer && <FollowButton profile={user} />} />;
}
