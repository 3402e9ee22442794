import type { FlashListRef } from '@shopify/flash-list';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CommentThread } from '../../hooks/useCommentThread';
import type { PagedQuery } from '../../queries/usePagedQuery';
import { spacing } from '../../styles/spacing';
import type { Comment } from '../../types/api.generated';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { RowsSkeleton } from '../common/RowsSkeleton';
import { COMMENT_AVATAR_SIZE } from './CommentLayout';
import { CommentMenu } from './CommentMenu';
import { CommentRow } from './CommentRow';
import { PendingCommentRow } from './PendingCommentRow';

function pinComment(query: PagedQuery<Comment>, comment: Comment): PagedQuery<Comment> {
  if (!query.data) return query;
  return { ...query, data: [comment, ...query.data.filter(({ id }) => id !== comment.id)] };
}

type Props = {
  ref: Ref<FlashListRef<Comment>>;
  thread: CommentThread;
  header?: ReactNode;
  /** Listed first, whatever its age. */
  pinnedComment?: Comment;
  /** No composer follows the list. */
  isReadOnly?: boolean;
};

export function CommentList({ ref, thread, header, pinnedComment, isReadOnly = false }: Props) {
  const { creatorId, query, outbox, startReply } = thread;
  // The list holds the menu, because a recycled row would carry it over to another comment.
  const [menuComment, setMenuComment] = useState<Comment | null>(null);

  const pendingRows = outbox.items
    .map((item) => (
      <PendingCommentRow key={item.id} item={item} creatorId={creatorId} onRetry={outbox.retry} />
    ))
    .reverse();

  return (
    <>
      <PagedList
        ref={ref}
        query={pinnedComment ? pinComment(query, pinnedComment) : query}
        tabIndex={0}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => (
          <CommentRow
            comment={item}
            isCreator={item.author.id === creatorId}
            onReply={isReadOnly ? undefined : startReply}
            onOpenMenu={setMenuComment}
          />
        )}
        ListHeaderComponent={
          <>
            {header}
            {pendingRows}
          </>
        }
        skeleton={<RowsSkeleton rowCount={4} avatarSize={COMMENT_AVATAR_SIZE} />}
        emptyState={
          pendingRows.length > 0 || isReadOnly ? (
            <></>
          ) : (
            <EmptyState
              icon={ChatCircleIcon}
              title="No comments yet"
              message="Say what makes this look work."
            />
          )
        }
        contentContainerStyle={isReadOnly ? undefined : styles.contentAboveComposer}
      />
      {menuComment && (
        <CommentMenu
          comment={menuComment}
          creatorId={creatorId}
          onClose={() => setMenuComment(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  contentAboveComposer: { paddingBottom: spacing.sm },
});
