import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { clearRecentVotes, useRecentVotesStore } from '../stores/recentVotesStore';
import { castFeedVote, undoFeedVote } from '../stores/votes';
import type { FeedMode, VoteValue } from '../types/api.generated';

export function useFeedVoting(mode: FeedMode) {
  const recentVotes = useRecentVotesStore((state) => state.votes);

  // Undo lapses when the user leaves the feed.
  useFocusEffect(useCallback(() => clearRecentVotes, []));

  const voteOnLook = useCallback(
    (lookId: string, value: VoteValue) => castFeedVote(mode, lookId, value),
    [mode],
  );

  return { recentVotes, voteOnLook, undoLastVote: () => undoFeedVote(mode) };
}
