import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { appendFeedPage, refreshFeed, useFeedLoaderStore } from '../stores/feedLoader';
import { useFeedStore } from '../stores/feedStore';
import { useQueueStore } from '../stores/queueStore';
import type { FeedMode } from '../types/api.generated';
import { useResumeEffect } from './useResumeEffect';

/** Six seconds of fast swiping, which covers a page and its photos on a slow network. */
const MIN_CARD_COUNT = 12;

/** Returns a mode's cards, and keeps enough of them loaded that a swipe never waits. */
export function useFeedCards(mode: FeedMode) {
  const looks = useFeedStore((state) => state[mode]);
  const request = useFeedLoaderStore((state) => state[mode]);
  const isRunningLow = looks.length < MIN_CARD_COUNT;

  const refresh = useCallback(() => void refreshFeed(mode), [mode]);
  useFocusEffect(refresh);
  useResumeEffect(refresh);

  useEffect(() => {
    if (!isRunningLow || request.status === 'exhausted') return;
    if (request.status === 'idle') void appendFeedPage(mode);
    // An acknowledged entry shows that the server answers again, and shortens the exclusion list.
    return useQueueStore.subscribe((queue, previousQueue) => {
      const isAcknowledged =
        queue.queueId === previousQueue.queueId &&
        queue.entries.length < previousQueue.entries.length;
      if (isAcknowledged) void appendFeedPage(mode);
    });
  }, [mode, isRunningLow, request]);

  return { looks, request, refresh };
}
