import { useMutation } from '@tanstack/react-query';
import type { StyleProp, ViewStyle } from 'react-native';

import { getErrorMessage } from '../../services/api/errorMessages';
import { showErrorToast, showSuccessToast } from '../../services/toast';
import { unblockUser } from '../../stores/safety';
import type { UserSummary } from '../../types/api.generated';
import { Button } from '../common/Button';

type Props = {
  user: UserSummary;
  variant?: 'dark' | 'secondary';
  style?: StyleProp<ViewStyle>;
};

export function UnblockButton({ user, variant = 'dark', style }: Props) {
  const unblock = useMutation({
    mutationFn: ({ id }: UserSummary) => unblockUser(id),
    onSuccess: (_, { handle }) => showSuccessToast(`Unblocked @${handle}`),
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });

  return (
    <Button
      label="Unblock"
      accessibilityLabel={`Unblock @${user.handle}`}
      variant={variant}
      size="compact"
      // FlashList reuses this instance for another user when rows move.
      isLoading={unblock.isPending && unblock.variables.id === user.id}
      onPress={() => unblock.mutate(user)}
      style={style}
    />
  );
}
