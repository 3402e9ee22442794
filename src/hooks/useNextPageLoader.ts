import { useEffect, useRef } from 'react';

import type { PagedQuery } from '../queries/usePagedQuery';

/** Returns a list's `onEndReached` handler. It waits for a refetch, which a new page would cancel. */
export function useNextPageLoader(query: PagedQuery<unknown>): () => void {
  const { isFetching, isFetchingNextPage, hasNextPage, isFetchNextPageError } = query;
  const isPageDueRef = useRef(false);

  function loadDuePage() {
    if (!isPageDueRef.current || isFetching) return;
    isPageDueRef.current = false;
    // A page that failed waits for Retry.
    if (hasNextPage && !isFetchNextPageError) void query.fetchNextPage();
  }

  useEffect(loadDuePage);

  return () => {
    isPageDueRef.current = !isFetchingNextPage;
    loadDuePage();
  };
}
