import { useMutation } from '@tanstack/react-query';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError, type ApiErrorCode } from '../services/api/apiError';
import { getErrorMessage } from '../services/api/errorMessages';

/**
 * Validates a form and sends it. An error whose code is in `fieldByErrorCode` shows beside that
 * field, and any other as `errorMessage`.
 */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<unknown>,
  fieldByErrorCode: Partial<Record<ApiErrorCode, FieldPath<Values>>> = {},
) {
  const submission = useMutation({
    mutationFn: sendValues,
    onError(error) {
      const apiError = error instanceof ApiError ? error : undefined;
      const fieldName = apiError && fieldByErrorCode[apiError.code];
      const [message = getErrorMessage(error)] = Object.values(apiError?.fields ?? {});
      form.setError(fieldName ?? 'root', { message });
    },
  });

  function submitForm() {
    // The keyboard's return key stays active while the button is disabled.
    if (!submission.isPending) void form.handleSubmit((values) => submission.mutate(values))();
  }

  return {
    submitForm,
    isPending: submission.isPending,
    isSuccess: submission.isSuccess,
    error: submission.error,
    errorMessage: form.formState.errors.root?.message,
  };
}
