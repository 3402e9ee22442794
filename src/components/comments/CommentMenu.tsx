import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDisclosure } from '../../hooks/useDisclosure';
import { removeComment } from '../../queries/comments';
import type { Comment } from '../../types/api.generated';
import { createQuote } from '../../utils/comments';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';
import { SafetySheet } from '../safety/SafetySheet';
import { QuoteLine } from './QuoteLine';

type Props = {
  comment: Comment;
  creatorId: string;
  onClose: () => void;
};

export function CommentMenu({ comment, creatorId, onClose }: Props) {
  const viewerId = useCurrentUser().id;
  const confirmation = useDisclosure();

  if (confirmation.isOpen) {
    return (
      <ConfirmSheet
        title="Delete this comment?"
        message="It's removed for everyone. This can't be undone."
        confirmLabel="Delete"
        onConfirm={() => removeComment(comment)}
        onClose={onClose}
      >
        <QuoteLine quote={createQuote(comment)} />
      </ConfirmSheet>
    );
  }

  const deleteRow = (
    <MenuRow icon={TrashIcon} label="Delete comment" color="danger" onPress={confirmation.open} />
  );

  if (viewerId === comment.author.id) {
    return (
      <Sheet title="Your comment" onClose={onClose}>
        <MenuGroup>{deleteRow}</MenuGroup>
      </Sheet>
    );
  }

  return (
    <SafetySheet
      user={comment.author}
      target={{ targetType: 'comment', targetId: comment.id }}
      onClose={onClose}
    >
      {viewerId === creatorId && deleteRow}
    </SafetySheet>
  );
}
