import { onlineManager, QueryClient, type QueryKey } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { isRefusal, isTimeout } from './api/apiError';

const STALE_TIME_MS = 5_000;

// networkMode 'always' makes an offline request fail visibly; the default would pause it.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: STALE_TIME_MS,
      gcTime: millisecondsInDay,
      retry: (failureCount, error) =>
        failureCount < 1 && onlineManager.isOnline() && !isRefusal(error) && !isTimeout(error),
    },
    mutations: { networkMode: 'always' },
  },
});

/** Refetches the visible queries under each key now, and the others when they are next shown. */
export async function refreshQueries(...queryKeys: QueryKey[]): Promise<void> {
  await Promise.all(
    queryKeys.map(async (queryKey) => {
      // Invalidation alone would keep a first load that started before the change.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}

/**
 * For socket events, which can arrive faster than responses. Requests in flight finish first, and
 * all calls that waited for them share one refetch.
 */
export async function scheduleRefresh(...queryKeys: QueryKey[]): Promise<void> {
  const options = { cancelRefetch: false };
  await Promise.all(
    queryKeys.map(async (queryKey) => {
      await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, options);
      await queryClient.invalidateQueries({ queryKey }, options);
    }),
  );
}
