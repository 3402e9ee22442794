import { useRoute } from '@react-navigation/native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Look } from '../../types/api.generated';
import { UserSafetyButton } from './UserSafetyButton';

type Props = {
  look: Look;
};

export function LookSafetyButton({ look }: Props) {
  const navigation = useStackNavigation();
  const route = useRoute();

  function handleBlocked() {
    if (route.name === 'LookDetail' && navigation.isFocused()) navigation.goBack();
  }

  return (
    <UserSafetyButton
      user={look.creator}
      target={{ targetType: 'look', targetId: look.id }}
      onBlocked={handleBlocked}
    />
  );
}
