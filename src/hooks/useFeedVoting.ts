import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useFeedStore } from '../stores/feedStore';
import { dismissSwipeHint } from '../stores/swipeHintStore';
import { castVote, undoVote } from '../stores/votes';
import type { FeedMode, Look, VoteValue } from '../types/api.generated';

/** Two, so that a card finishes its exit when the next one is swiped at once. */
const MAX_RECENT_VOTE_COUNT = 2;

export type RecentVote = { look: Look; value: VoteValue };

/** Casts and undoes votes in one feed mode. The last of `recentVotes` is the one to undo. */
export function useFeedVoting(mode: FeedMode) {
  const [recentVotes, setRecentVotes] = useState<RecentVote[]>([]);

  // Undo lapses when the user leaves the feed.
  useFocusEffect(useCallback(() => () => setRecentVotes([]), []));

  const voteOnLook = useCallback(
    (lookId: string, value: VoteValue) => {
      // A swipe and a button can both fire for one card; only the first finds it in the stack.
      const look = useFeedStore.getState()[mode].find(({ id }) => id === lookId);
      if (!look) return;
      setRecentVotes((votes) => [...votes, { look, value }].slice(-MAX_RECENT_VOTE_COUNT));
      castVote(lookId, value);
      dismissSwipeHint();
      AccessibilityInfo.announceForAccessibility(`Voted ${value}`);
    },
    [mode],
  );

  function undoLastVote() {
    const lastVote = recentVotes.at(-1);
    if (!lastVote) return;
    setRecentVotes([]);
    undoVote(lastVote.look, mode);
    AccessibilityInfo.announceForAccessibility('Vote undone');
  }

  return { recentVotes, voteOnLook, undoLastVote };
}
