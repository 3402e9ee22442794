import type { Profile } from '../../types/api.generated';

type Props = {
  profile: Profile;
};

export function FollowButton(_props: Props) {
  return null;
}
