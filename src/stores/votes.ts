import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { queryClient } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import type { FeedMode, VoteValue } from '../types/api.generated';
import { removeFeedLooks, updateStack, useFeedStore } from './feedStore';
import { enqueueAction } from './queueStore';
import { addRecentVote, clearRecentVotes, useRecentVotesStore } from './recentVotesStore';
import { dismissSwipeHint } from './swipeHintStore';

export function castVote(lookId: string, value: VoteValue): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  enqueueAction({ type: 'vote', lookId, value });
  removeFeedLooks((look) => look.id === lookId);
  AccessibilityInfo.announceForAccessibility(`Voted ${value}`);
}

export function castFeedVote(mode: FeedMode, lookId: string, value: VoteValue): void {
  // A swipe and a button can both fire for one card; only the first finds it in the stack.
  const look = useFeedStore.getState()[mode].find(({ id }) => id === lookId);
  if (!look) return;
  queryClient.setQueryData(queryKeys.swipedLook(lookId), look);
  castVote(lookId, value);
  addRecentVote({ look, value });
  dismissSwipeHint();
}

/** Withdraws the last vote and puts its look back on top of the stack. */
export function undoFeedVote(mode: FeedMode): void {
  const look = useRecentVotesStore.getState().votes.at(-1)?.look;
  if (!look) return;
  clearRecentVotes();
  enqueueAction({ type: 'vote', lookId: look.id, value: null });
  updateStack(mode, (looks) => [look, ...looks.filter(({ id }) => id !== look.id)]);
  AccessibilityInfo.announceForAccessibility('Vote undone');
}
