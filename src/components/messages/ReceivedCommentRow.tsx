import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { PHOTO_ASPECT_RATIO, radii, sizes } from '../../styles/spacing';
import type { ReceivedComment } from '../../types/api.generated';
import { getCommentPreview } from '../../utils/comments';
import { AppPressable } from '../common/AppPressable';
import { PhotoImage } from '../look/PhotoImage';
import { InboxRow } from './InboxRow';

type Props = {
  comment: ReceivedComment;
  isUnread: boolean;
  onPress: () => void;
};

export function ReceivedCommentRow({ comment, isUnread, onPress }: Props) {
  const navigation = useStackNavigation();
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
        <AppPressable
          aria-label="Open the look"
          onPress={() => navigation.push('LookDetail', { lookId: look.id })}
        >
          <PhotoImage url={look.thumbnailUrl} thumbhash={look.thumbhash} style={styles.thumbnail} />
        </AppPressable>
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
