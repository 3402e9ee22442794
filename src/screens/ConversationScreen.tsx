import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ConversationHeader } from '../components/messages/ConversationHeader';
import { ConversationPlaceholder } from '../components/messages/ConversationPlaceholder';
import { ConversationThread } from '../components/messages/ConversationThread';
import { useConversation } from '../queries/conversations';
import { hasErrorCode } from '../services/api/apiError';
import type { ScreenProps } from '../types/navigation';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { data: conversation, error, refetch } = useConversation(route.params.conversationId);

  return (
    <Screen>
      {conversation ? <ConversationHeader conversation={conversation} /> : <ScreenHeader />}
      {conversation && !hasErrorCode(error, 'not_found') ? (
        <ConversationThread conversation={conversation} />
      ) : (
        <ConversationPlaceholder error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
