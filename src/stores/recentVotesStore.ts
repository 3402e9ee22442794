import { create } from 'zustand';

import type { Look, VoteValue } from '../types/api.generated';

/** Two, so that a card finishes its exit when the next one is swiped at once. */
const MAX_RECENT_VOTE_COUNT = 2;

export type RecentVote = { look: Look; value: VoteValue };

/** The latest votes in the open feed, oldest first. The last one can be undone. */
export const useRecentVotesStore = create<{ votes: RecentVote[] }>(() => ({ votes: [] }));

export function addRecentVote(vote: RecentVote): void {
  useRecentVotesStore.setState(({ votes }) => ({
    votes: [...votes, vote].slice(-MAX_RECENT_VOTE_COUNT),
  }));
}

export function clearRecentVotes(): void {
  useRecentVotesStore.setState({ votes: [] });
}
