import type { Look } from '../../types/api.generated';

type Props = {
  look: Look;
};

export function CommentsButton(_props: Props) {
  return null;
}
