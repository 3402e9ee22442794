import { ActivityIndicator } from 'react-native';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { PeopleSearch } from '../components/people/PeopleSearch';
import { UserRow } from '../components/people/UserRow';
import { useOpenConversation } from '../queries/conversations';
import { colors } from '../styles/colors';
import type { UserSummary } from '../types/api.generated';
import type { ScreenProps } from '../types/navigation';

export function NewMessageScreen({ navigation }: ScreenProps<'NewMessage'>) {
  const { mutate: openConversation, isPending, variables: selectedUserId } = useOpenConversation();

  function handleSelect(userId: string) {
    openConversation(userId, {
      onSuccess: ({ id }) => navigation.replace('Conversation', { conversationId: id }),
    });
  }

  function renderUser(user: UserSummary) {
    const isOpening = isPending && user.id === selectedUserId;
    return (
      <UserRow
        user={user}
        trailing={isOpening && <ActivityIndicator aria-label="Opening" color={colors.text} />}
        onPress={() => handleSelect(user.id)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="New message" />
      <PeopleSearch autoFocus renderUser={renderUser} />
    </Screen>
  );
}
