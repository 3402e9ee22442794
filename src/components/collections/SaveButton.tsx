import type { Look } from '../../types/api.generated';

type Props = {
  look: Look;
};

export function SaveButton(_props: Props) {
  return null;
}
