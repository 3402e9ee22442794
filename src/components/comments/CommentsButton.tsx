import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { createContext, use } from 'react';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { Look } from '../../types/api.generated';
import { formatCount } from '../../utils/format';
import { IconButton } from '../common/IconButton';
import { CommentsSheet } from './CommentsSheet';

/** Provided where the comments are on the same screen, so that the button needs no sheet. */
export const ScrollToCommentsContext = createContext<(() => void) | null>(null);

type Props = {
  look: Look;
};

export function CommentsButton({ look }: Props) {
  const sheet = useDisclosure();
  const scrollToComments = use(ScrollToCommentsContext);
  const countText = look.commentCount > 0 ? formatCount(look.commentCount) : undefined;

  return (
    <>
      <IconButton
        icon={ChatCircleIcon}
        text={countText}
        accessibilityLabel={countText ? `Comments, ${countText}` : 'Comments'}
        onPress={scrollToComments ?? sheet.open}
      />
      {sheet.isOpen && (
        <CommentsSheet lookId={look.id} creatorId={look.creator.id} onClose={sheet.close} />
      )}
    </>
  );
}
