import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { moderateTarget } from '../../queries/moderation';
import { getErrorMessage } from '../../services/api/errorMessages';
import { showErrorToast, showSuccessToast } from '../../services/toast';
import { spacing } from '../../styles/spacing';
import type { ModerationAction, ReportGroup } from '../../types/api.generated';
import { ACTION_LABELS } from '../../utils/moderationLabels';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

const BUTTON_VARIANTS = {
  dismiss: 'secondary',
  hide: 'dark',
  suspend: 'dangerMuted',
  restore: 'secondary',
  unsuspend: 'secondary',
} as const;

type Props = {
  group: ReportGroup;
  action: ModerationAction;
};

/** Returns null for an action that needs no confirmation. */
function getConfirmationText({ group, action }: Props) {
  if (action === 'hide') {
    return {
      title: `Hide this ${group.targetType}?`,
      message: 'Other people will no longer see it. You can restore it from Resolved.',
      confirmLabel: 'Hide',
    };
  }
  if (action === 'suspend') {
    return {
      title: `Suspend @${group.author.handle}?`,
      message:
        "They won't be able to use Swingtag, and their looks, comments and messages will be hidden. You can lift the suspension from Resolved.",
      confirmLabel: 'Suspend',
    };
  }
  return null;
}

export function ModerationActionButton({ group, action }: Props) {
  const sheet = useDisclosure();
  const confirmationText = getConfirmationText({ group, action });

  // The outcome is a toast, because the refreshed queue can remove this card after a refusal too.
  const mutation = useMutation({
    mutationFn: () =>
      moderateTarget({ targetType: group.targetType, targetId: group.targetId, action }),
    onSuccess: () => showSuccessToast(ACTION_LABELS[action].result),
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });

  return (
    <>
      <Button
        label={ACTION_LABELS[action].button}
        variant={BUTTON_VARIANTS[action]}
        size="compact"
        isLoading={mutation.isPending}
        onPress={confirmationText ? sheet.open : mutation.mutate}
        style={styles.button}
      />
      {sheet.isOpen && confirmationText && (
        <ConfirmSheet {...confirmationText} onConfirm={mutation.mutate} onClose={sheet.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
