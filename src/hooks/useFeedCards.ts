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
  const isAtEnd = looks.length === 0 && request.status === 'exhausted';
  const needsCards = looks.length < MIN_CARD_COUNT && !isAtEnd;

  const refresh = useCallback(() => void refreshFeed(mode), [mode]);
  useFocusEffect(refresh);
  useResumeEffect(refresh);

  useEffect(() => {
    if (!needsCards) return;
    if (request.status === 'idle') void appendFeedPage(mode);
    // After an empty page, a failure or too many exclusions, each acknowledged entry asks again.
    return useQueueStore.subscribe((queue, previousQueue) => {
      const isAcknowledged =
        queue.queueId === previousQueue.queueId &&
        queue.entries.length < previousQueue.entries.length;
      if (isAcknowledged) void appendFeedPage(mode);
    });
  }, [mode, needsCards, request]);

  return { looks, request, refresh };
}
