import { useMutation } from '@tanstack/react-query';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { useState } from 'react';

import { useReportForm } from '../../hooks/useReportForm';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { ReportTarget } from '../../services/api/safetyApi';
import { showErrorToast, showSuccessToast } from '../../services/toast';
import { blockUser } from '../../stores/safety';
import type { CreateReportRequest, UserSummary } from '../../types/api.generated';
import { TARGET_NOUNS } from '../../utils/reportLabels';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';
import { SelectionMark } from '../common/SelectionMark';
import { Sheet } from '../common/Sheet';
import { ReportFields } from './ReportFields';

type Props = {
  user: UserSummary;
  /** What "Also report" reports. */
  target: ReportTarget;
  onBlocked?: () => void;
  onClose: () => void;
};

export function BlockSheet({ user, target, onBlocked, onClose }: Props) {
  const [shouldReport, setShouldReport] = useState(false);
  const form = useReportForm(target.targetId);
  const block = useMutation({
    mutationFn: (report?: CreateReportRequest) => blockUser(user.id, report),
    onSuccess: ({ isReportRefused }) => {
      if (isReportRefused)
        showErrorToast(
          `Blocked @${user.handle}, but your report wasn't sent. You can report them later from Blocked users.`,
        );
      else showSuccessToast(`Blocked @${user.handle}`);
      onClose();
      onBlocked?.();
    },
  });

  function handleBlock() {
    if (shouldReport) void form.handleSubmit((values) => block.mutate({ ...target, ...values }))();
    else block.mutate(undefined);
  }

  return (
    <Sheet title={`Block @${user.handle}?`} onClose={onClose}>
      <AppText color="textSecondary">
        You won't see each other's looks, comments or messages, and any follow between you is
        removed. You can unblock them in Settings.
      </AppText>
      <MenuGroup>
        <AppPressable
          role="checkbox"
          aria-checked={shouldReport}
          onPress={() => setShouldReport(!shouldReport)}
        >
          <MenuRow
            icon={FlagIcon}
            label={`Also report this ${TARGET_NOUNS[target.targetType]}`}
            trailing={<SelectionMark isSelected={shouldReport} />}
          />
        </AppPressable>
      </MenuGroup>
      {shouldReport && <ReportFields control={form.control} />}
      {block.isError && <ErrorText message={getErrorMessage(block.error)} />}
      <Button
        label={shouldReport ? 'Block and report' : 'Block'}
        variant="danger"
        isLoading={block.isPending}
        onPress={handleBlock}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
