import * as Haptics from 'expo-haptics';

import type { FeedMode, Look, VoteValue } from '../types/api.generated';
import { removeFeedLooks, updateStack } from './feedStore';
import { enqueueAction } from './queueStore';

export function castVote(lookId: string, value: VoteValue): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  enqueueAction({ type: 'vote', lookId, value });
  removeFeedLooks((look) => look.id === lookId);
}

/** Withdraws the vote and puts the look back on top of its stack. */
export function undoVote(look: Look, mode: FeedMode): void {
  enqueueAction({ type: 'vote', lookId: look.id, value: null });
  updateStack(mode, (looks) => [look, ...looks.filter(({ id }) => id !== look.id)]);
}
