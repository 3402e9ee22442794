import { useCallback, useEffect } from 'react';

import { clearRecentVotes, useRecentVotesStore } from '../stores/recentVotesStore';
import { castFeedVote, undoFeedVote } from '../stores/votes';
import type { FeedMode, VoteValue } from '../types/api.generated';
import { useIsScreenVisible } from './useIsScreenVisible';

export function useFeedVoting(mode: FeedMode) {
  const recentVotes = useRecentVotesStore((state) => state.votes);

  // Undo lapses when the user leaves the feed or the app.
  const isScreenVisible = useIsScreenVisible();
  useEffect(() => clearRecentVotes, [isScreenVisible]);

  const voteOnLook = useCallback(
    (lookId: string, value: VoteValue) => castFeedVote(mode, lookId, value),
    [mode],
  );

  return { recentVotes, voteOnLook, undoLastVote: () => undoFeedVote(mode) };
}
