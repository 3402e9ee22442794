import { useMutation } from '@tanstack/react-query';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useEffect } from 'react';

import { useResumeEffect } from '../../hooks/useResumeEffect';
import { confirmSubmission, publishLookDraft } from '../../stores/publishStore';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';

/** Checks whether the look exists after a publish request that got no response. */
export function SubmissionCheck() {
  const { mutate: startCheck, isError } = useMutation({ mutationFn: confirmSubmission });

  useEffect(() => startCheck(), [startCheck]);
  useResumeEffect(startCheck);

  return (
    <>
      {isError && (
        <ErrorBanner
          title="We can't tell yet if your look is live"
          message="Checking needs a connection. Your draft is safe, and Retry won't post it twice."
        />
      )}
      <Button
        label={isError ? 'Retry' : 'Checking'}
        icon={ArrowClockwiseIcon}
        isLoading={!isError}
        onPress={publishLookDraft}
      />
    </>
  );
}
