import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommentThread } from '../../hooks/useCommentThread';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useCommentCount } from '../../queries/comments';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import type { Comment, Look } from '../../types/api.generated';
import { formatCommentsTitle } from '../../utils/comments';
import { AppText } from '../common/AppText';
import { ComposerKeyboardView } from '../composer/ComposerKeyboardView';
import { CommentComposer } from './CommentComposer';
import { CommentList } from './CommentList';
import { ScrollToCommentsContext } from './CommentsButton';

type Props = {
  look: Look;
  /** Scrolls with the comments, above them. */
  header: ReactElement;
};

export function LookComments({ look, header }: Props) {
  const thread = useCommentThread(look.id, look.creator.id);
  const commentCount = useCommentCount(look.id) ?? look.commentCount;
  const listRef = useRef<FlashListRef<Comment>>(null);
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const isReadOnly = look.status !== 'published';

  function scrollToComments() {
    listRef.current?.scrollToOffset({ offset: headerSize?.height ?? 0, animated: true });
  }

  const listHeader = (
    <ScrollToCommentsContext value={scrollToComments}>
      <View onLayout={handleHeaderLayout}>{header}</View>
      <AppText role="heading" variant="heading" style={styles.title}>
        {formatCommentsTitle(commentCount)}
      </AppText>
    </ScrollToCommentsContext>
  );

  return (
    <ComposerKeyboardView>
      <View style={styles.list}>
        <CommentList ref={listRef} thread={thread} header={listHeader} isReadOnly={isReadOnly} />
      </View>
      {!isReadOnly && <CommentComposer thread={thread} onSubmitted={scrollToComments} />}
    </ComposerKeyboardView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, borderBottomWidth: 1, borderBottomColor: colors.border },
  title: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
