import { useState } from 'react';

/** Returns list props whose spinner shows for the user's pull, and not for background refetches. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return { refreshing: isRefreshing, onRefresh: handleRefresh };
}
