import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import { useState } from 'react';

import { CommentsSheet } from '../components/comments/CommentsSheet';
import { BottomOfflinePill } from '../components/common/BottomOfflinePill';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { PagedList } from '../components/common/PagedList';
import { RowsSkeleton } from '../components/common/RowsSkeleton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { INBOX_AVATAR_SIZE } from '../components/messages/InboxRow';
import { ReceivedCommentRow } from '../components/messages/ReceivedCommentRow';
import { useReceivedComments } from '../queries/receivedComments';
import type { ScreenProps } from '../types/navigation';

export function ReceivedCommentsScreen({ navigation, route }: ScreenProps<'ReceivedComments'>) {
  const { query: comments, isUnread } = useReceivedComments();
  const [openCommentId, setOpenCommentId] = useState(route.params?.commentId);
  const openComment = comments.data?.find(({ id }) => id === openCommentId);

  return (
    <Screen>
      <ScreenHeader title="Comments and replies" />
      <PagedList
        query={comments}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => (
          <ReceivedCommentRow
            comment={item}
            isUnread={isUnread(item)}
            onPress={() => setOpenCommentId(item.id)}
          />
        )}
        skeleton={<RowsSkeleton avatarSize={INBOX_AVATAR_SIZE} />}
        emptyState={
          <EmptyState
            icon={ChatCircleTextIcon}
            title="No comments yet"
            message="Comments on your looks and replies to you show up here."
          >
            <Button label="Post a look" onPress={() => navigation.navigate('NewLook')} />
          </EmptyState>
        }
      />
      {comments.data && <BottomOfflinePill />}
      {openComment && (
        <CommentsSheet
          lookId={openComment.look.id}
          creatorId={openComment.look.creatorId}
          replyTo={openComment}
          onClose={() => setOpenCommentId(undefined)}
        />
      )}
    </Screen>
  );
}
