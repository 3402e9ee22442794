import { z } from 'zod';

import type { FeedMode, Look } from '../types/api.generated';
import { lookSchema } from '../utils/lookSchema';
import { createUserStore } from './createUserStore';
import { clearRecentVotes, useRecentVotesStore } from './recentVotesStore';

const feedSchema = z.object({ for_you: z.array(lookSchema), following: z.array(lookSchema) });

/** The card stack of each feed mode, top card first. */
export const useFeedStore = createUserStore<Record<FeedMode, Look[]>>('feed', feedSchema, () => ({
  for_you: [],
  following: [],
}));

function updateBothStacks(update: (looks: Look[]) => Look[]): void {
  useFeedStore.setState((state) => ({
    for_you: update(state.for_you),
    following: update(state.following),
  }));
}

export function updateStack(mode: FeedMode, update: (looks: Look[]) => Look[]): void {
  useFeedStore.setState((state) => ({ [mode]: update(state[mode]) }));
}

export function removeFeedLooks(shouldRemove: (look: Look) => boolean): void {
  updateBothStacks((looks) => looks.filter((look) => !shouldRemove(look)));
  // Undo must not return a look that was blocked or deleted after its vote.
  const { votes } = useRecentVotesStore.getState();
  if (votes.some(({ look }) => shouldRemove(look))) clearRecentVotes();
}

export function updateFeedLook(lookId: string, update: (look: Look) => Look): void {
  const heldLooks = Object.values(useFeedStore.getState()).flat();
  if (!heldLooks.some((look) => look.id === lookId)) return;
  updateBothStacks((looks) => looks.map((look) => (look.id === lookId ? update(look) : look)));
}
