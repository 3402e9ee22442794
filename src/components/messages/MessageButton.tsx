import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useOpenConversation } from '../../queries/conversations';
import type { Profile } from '../../types/api.generated';
import { Button } from '../common/Button';

type Props = {
  profile: Profile;
};

export function MessageButton({ profile }: Props) {
  const navigation = useStackNavigation();
  const { mutate: openConversation, isPending } = useOpenConversation();

  function handlePress() {
    openConversation(profile.id, {
      onSuccess: ({ id }) => navigation.push('Conversation', { conversationId: id }),
    });
  }

  return (
    <Button
      label="Message"
      variant="secondary"
      size="compact"
      isDisabled={profile.isBlocked}
      isLoading={isPending}
      onPress={handlePress}
    />
  );
}
