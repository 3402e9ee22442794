import { useEffect, useState } from 'react';

import { useResumeEffect } from './useResumeEffect';

const RETRY_DELAYS_MS = [1_000, 3_000, 9_000];

/** expo-image never repeats a failed download. With `retryCount` as its key, it starts again. */
export function useImageRetry() {
  const [retryCount, setRetryCount] = useState(0);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    const delayMs = RETRY_DELAYS_MS[failureCount - 1];
    if (delayMs === undefined) return;
    const timer = setTimeout(() => setRetryCount(failureCount), delayMs);
    return () => clearTimeout(timer);
  }, [failureCount]);

  useResumeEffect(() => setRetryCount(failureCount));

  return { retryCount, handleError: () => setFailureCount(retryCount + 1) };
}
