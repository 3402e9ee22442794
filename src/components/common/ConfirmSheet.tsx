import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../services/api/errorMessages';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  onConfirm,
  onClose,
  children,
}: Props) {
  const confirmation = useMutation({ mutationFn: async () => onConfirm() });

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      {confirmation.isError && <ErrorText message={getErrorMessage(confirmation.error)} />}
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isLoading={confirmation.isPending}
        onPress={() => confirmation.mutate(undefined, { onSuccess: onClose })}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
