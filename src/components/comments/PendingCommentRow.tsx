import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { OutboxItem } from '../../stores/composerStore';
import { AppText } from '../common/AppText';
import { OutboxStatus } from '../composer/OutboxStatus';
import { RecordedClipPlayer } from '../voice/RecordedClipPlayer';
import { COMMENT_PLAYER_STYLE, CommentLayout } from './CommentLayout';

type Props = {
  item: OutboxItem;
  creatorId: string;
  onRetry: (item: OutboxItem) => void;
};

export function PendingCommentRow({ item, creatorId, onRetry }: Props) {
  const user = useCurrentUser();
  const author = { ...user, handle: user.handle ?? '', displayName: user.displayName ?? '' };

  return (
    <CommentLayout
      author={author}
      isCreator={author.id === creatorId}
      createdAt={item.createdAt}
      quote={item.quote}
    >
      {item.content.kind === 'voice' ? (
        <RecordedClipPlayer clip={item.content.clip} style={COMMENT_PLAYER_STYLE} />
      ) : (
        <AppText>{item.content.body}</AppText>
      )}
      <OutboxStatus item={item} onRetry={onRetry} />
    </CommentLayout>
  );
}
