import type { FlashListRef } from '@shopify/flash-list';
import { CoatHangerIcon } from 'phosphor-react-native/src/icons/CoatHanger';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommentThread } from '../../hooks/useCommentThread';
import { useCommentCount } from '../../queries/comments';
import { hasErrorCode } from '../../services/api/apiError';
import { hasComposerDraft } from '../../stores/composerStore';
import type { Comment } from '../../types/api.generated';
import { formatCommentsTitle } from '../../utils/comments';
import { EmptyState } from '../common/EmptyState';
import { ListSheet } from '../common/ListSheet';
import { OfflinePill } from '../common/OfflinePill';
import { DiscardUnsentFooter } from '../composer/DiscardUnsentFooter';
import { CommentComposer } from './CommentComposer';
import { CommentList } from './CommentList';

type Props = {
  lookId: string;
  creatorId: string;
  /** Listed first, and quoted unless the composer already holds a draft. */
  replyTo?: Comment;
  onClose: () => void;
};

export function CommentsSheet({ lookId, creatorId, replyTo, onClose }: Props) {
  const thread = useCommentThread(lookId, creatorId);
  const commentCount = useCommentCount(lookId) ?? 0;
  const listRef = useRef<FlashListRef<Comment>>(null);

  const startInitialReply = useEffectEvent(() => {
    if (replyTo && !hasComposerDraft(thread.threadKey)) thread.startReply(replyTo);
  });
  useEffect(() => startInitialReply(), []);

  if (hasErrorCode(thread.query.error, 'not_found')) {
    return (
      <ListSheet title="Comments" onClose={onClose}>
        <EmptyState
          icon={CoatHangerIcon}
          title="This look is no longer available"
          message="Its comments went with it."
        />
        <DiscardUnsentFooter threadKey={thread.threadKey} />
      </ListSheet>
    );
  }

  return (
    <ListSheet title={formatCommentsTitle(commentCount)} onClose={onClose}>
      <View style={styles.list}>
        <CommentList ref={listRef} thread={thread} pinnedComment={replyTo} />
        <OfflinePill style={styles.offlinePill} />
      </View>
      <CommentComposer
        thread={thread}
        onSubmitted={() => listRef.current?.scrollToTop({ animated: true })}
      />
    </ListSheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  offlinePill: { bottom: 0 },
});
