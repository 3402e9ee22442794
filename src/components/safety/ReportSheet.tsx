import { useMutation } from '@tanstack/react-query';

import { useReportForm } from '../../hooks/useReportForm';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { ReportTarget } from '../../services/api/safetyApi';
import { showSuccessToast } from '../../services/toast';
import { reportTarget } from '../../stores/safety';
import { TARGET_NOUNS } from '../../utils/reportLabels';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { Sheet } from '../common/Sheet';
import { ReportFields } from './ReportFields';

type Props = {
  target: ReportTarget;
  onClose: () => void;
};

export function ReportSheet({ target, onClose }: Props) {
  const form = useReportForm(target.targetId);
  const report = useMutation({
    mutationFn: reportTarget,
    onSuccess: () => showSuccessToast('Report sent. Thank you.'),
  });
  const handleSubmit = form.handleSubmit((values) =>
    report.mutate({ ...target, ...values }, { onSuccess: onClose }),
  );

  return (
    <Sheet title={`Report ${TARGET_NOUNS[target.targetType]}`} onClose={onClose}>
      <AppText color="textSecondary">Only moderators see who sent a report.</AppText>
      <ReportFields control={form.control} />
      {report.isError && <ErrorText message={getErrorMessage(report.error)} />}
      <Button
        label="Send report"
        isLoading={report.isPending}
        onPress={() => void handleSubmit()}
      />
    </Sheet>
  );
}
