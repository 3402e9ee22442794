import { useFocusEffect } from '@react-navigation/native';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { StyleSheet } from 'react-native';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { OfflinePill } from '../components/common/OfflinePill';
import { PagedList } from '../components/common/PagedList';
import { RowsSkeleton } from '../components/common/RowsSkeleton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ConversationRow } from '../components/messages/ConversationRow';
import { INBOX_AVATAR_SIZE } from '../components/messages/InboxRow';
import { ReceivedCommentsLink } from '../components/messages/ReceivedCommentsLink';
import { UnsentLinks } from '../components/messages/UnsentLinks';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useConversations } from '../queries/conversations';
import { refreshUnreadCounts } from '../queries/unreadCounts';
import { refreshQueries } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { spacing } from '../styles/spacing';
import type { TabScreenProps } from '../types/navigation';

export function MessagesScreen({ navigation }: TabScreenProps<'Messages'>) {
  const conversations = useConversations();
  const handleNewMessage = () => navigation.navigate('NewMessage');
  const refreshProps = usePullToRefresh(() =>
    refreshQueries(queryKeys.conversations, queryKeys.unreadCounts),
  );

  // The tab bar keeps the counts mounted, and no event reports a suspended or deleted sender.
  useFocusEffect(refreshUnreadCounts);

  return (
    <Screen>
      <ScreenHeader
        variant="tab"
        title="Messages"
        actions={
          <IconButton
            icon={NotePencilIcon}
            accessibilityLabel="New message"
            onPress={handleNewMessage}
          />
        }
      />
      <PagedList
        query={conversations}
        {...refreshProps}
        keyExtractor={(conversation) => conversation.id}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        ListHeaderComponent={
          <>
            <ReceivedCommentsLink />
            <UnsentLinks />
          </>
        }
        skeleton={<RowsSkeleton avatarSize={INBOX_AVATAR_SIZE} />}
        emptyState={
          <EmptyState
            icon={ChatCircleIcon}
            title="No messages yet"
            message="Ask a creator about a piece, or send a friend a look."
          >
            <Button label="Start a conversation" onPress={handleNewMessage} />
          </EmptyState>
        }
      />
      {conversations.data && <OfflinePill style={styles.offlinePill} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  offlinePill: { bottom: spacing.md },
});
