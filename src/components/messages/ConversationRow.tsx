import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Conversation } from '../../types/api.generated';
import { getMessagePreview } from '../../utils/messages';
import { InboxRow } from './InboxRow';

type Props = {
  conversation: Conversation;
};

export function ConversationRow({ conversation: { id, user, lastMessage, unreadCount } }: Props) {
  const navigation = useStackNavigation();
  const viewer = useCurrentUser();

  return (
    <InboxRow
      user={user}
      preview={getMessagePreview(lastMessage, viewer.id)}
      timestamp={lastMessage?.createdAt}
      isUnread={unreadCount > 0}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    />
  );
}
