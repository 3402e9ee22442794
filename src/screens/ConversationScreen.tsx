import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { DiscardUnsentFooter } from '../components/composer/DiscardUnsentFooter';
import { ConversationHeader } from '../components/messages/ConversationHeader';
import { ConversationPlaceholder } from '../components/messages/ConversationPlaceholder';
import { ConversationThread } from '../components/messages/ConversationThread';
import { UnavailableProfile } from '../components/profile/UnavailableProfile';
import { useConversation } from '../queries/conversations';
import { hasErrorCode } from '../services/api/apiError';
import type { ScreenProps } from '../types/navigation';
import { getThreadKey } from '../utils/threadKeys';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { conversationId } = route.params;
  const { data: conversation, error, refetch } = useConversation(conversationId);

  // A block clears the conversation from the cache, and its other user must stay reportable.
  const [otherUserId, setOtherUserId] = useState<string>();
  if (conversation && conversation.user.id !== otherUserId) setOtherUserId(conversation.user.id);

  const placeholder = <ConversationPlaceholder error={error} onRetry={refetch} />;

  if (hasErrorCode(error, 'not_found')) {
    return (
      <Screen>
        <ScreenHeader />
        <ScrollView contentContainerStyle={styles.unavailable}>
          {otherUserId ? <UnavailableProfile userId={otherUserId} /> : placeholder}
        </ScrollView>
        <DiscardUnsentFooter threadKey={getThreadKey('conversation', conversationId)} />
      </Screen>
    );
  }

  return (
    <Screen>
      {conversation ? <ConversationHeader conversation={conversation} /> : <ScreenHeader />}
      {conversation ? <ConversationThread conversation={conversation} /> : placeholder}
    </Screen>
  );
}

const styles = StyleSheet.create({
  unavailable: { flexGrow: 1 },
});
