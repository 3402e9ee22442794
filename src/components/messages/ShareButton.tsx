import type { Look } from '../../types/api.generated';

type Props = {
  look: Look;
};

export function ShareButton(_props: Props) {
  return null;
}
