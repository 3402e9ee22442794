import type { Look } from '../../types/api.generated';

type Props = {
  look: Look;
};

export function LookSafetyButton(_props: Props) {
  return null;
}
