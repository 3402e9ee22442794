import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useReportDraftStore } from '../stores/safety';
import { REPORT_REASONS } from '../utils/reportLabels';
import { createTextSchema } from '../utils/text';

export const MAX_NOTE_LENGTH = 500;

const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason'),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

export type ReportFormValues = z.infer<typeof reportFormSchema>;

export function useReportForm(targetId: string) {
  const draft = useReportDraftStore.getState();
  const form = useForm<ReportFormValues>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: draft.targetId === targetId ? draft.note : '' },
  });

  useEffect(
    () =>
      form.subscribe({
        name: 'note',
        formState: { values: true },
        callback: ({ values }) => useReportDraftStore.setState({ targetId, note: values.note }),
      }),
    [form, targetId],
  );

  return form;
}
