import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { PHOTO_ASPECT_RATIO, radii, sizes } from '../../styles/spacing';
import type { ReceivedComment } from '../../types/api.generated';
import { getCommentPreview } from '../../utils/comments';
import { PhotoImage } from '../look/PhotoImage';
import { InboxRow } from './InboxRow';

type Props = {
  comment: ReceivedComment;
  isUnread: boolean;
  onPress: () => void;
};

export function ReceivedCommentRow({ comment, isUnread, onPress }: Props) {
  const { author, createdAt, look, replyTo } = comment;
  const isReplyToViewer = replyTo?.author.id === useCurrentUser().id;
  const preview = getCommentPreview(comment);

  return (
    <InboxRow
      user={author}
      preview={isReplyToViewer ? `Replied: ${preview}` : preview}
      previewLineCount={2}
      timestamp={createdAt}
      isUnread={isUnread}
      trailing={
        <PhotoImage url={look.thumbnailUrl} thumbhash={look.thumbhash} style={styles.thumbnail} />
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.touchTarget,
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: radii.thumbnail,
  },
});
