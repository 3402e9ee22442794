import type { Look } from '../../types/api.generated';

type Props = {
  look: Look;
};

export function OwnLookMenuButton(_props: Props) {
  return null;
}
