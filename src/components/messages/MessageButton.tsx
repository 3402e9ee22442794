import type { Profile } from '../../types/api.generated';

type Props = {
  profile: Profile;
};

export function MessageButton(_props: Props) {
  return null;
}
