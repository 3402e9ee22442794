import type { UserSummary } from '../../types/api.generated';

type Props = {
  user: UserSummary;
};

export function UserSafetyButton(_props: Props) {
  return null;
}
