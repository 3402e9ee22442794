import { z } from 'zod';

import type { Look, Profile, VoteValue } from '../types/api.generated';

// An action holds the target state, never a toggle, so applying it twice changes nothing.
const queuedActionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('vote'),
    lookId: z.string(),
    /** Null withdraws the vote. */
    value: z.enum(['thing', 'nothing']).nullable(),
  }),
  z.object({
    type: z.literal('save'),
    lookId: z.string(),
    collectionId: z.string(),
    isSaved: z.boolean(),
  }),
  z.object({ type: z.literal('follow'), userId: z.string(), isFollowing: z.boolean() }),
]);

export const queueEntrySchema = z.object({ sequenceNumber: z.int(), action: queuedActionSchema });

export type QueuedAction = z.infer<typeof queuedActionSchema>;
export type FollowAction = Extract<QueuedAction, { type: 'follow' }>;
export type LookAction = Exclude<QueuedAction, FollowAction>;
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export function applyVote(look: Look, value: VoteValue | null): Look {
  const getCountChange = (countedValue: VoteValue) =>
    Number(value === countedValue) - Number(look.viewerVote === countedValue);
  return {
    ...look,
    viewerVote: value,
    thingCount: look.thingCount + getCountChange('thing'),
    nothingCount: look.nothingCount + getCountChange('nothing'),
  };
}

/** Returns the look as the server will hold it after `action`. */
export function applyActionToLook(look: Look, action: QueuedAction): Look {
  if (action.type === 'follow' || action.lookId !== look.id) return look;
  if (action.type === 'vote') return applyVote(look, action.value);

  const otherIds = look.viewerCollectionIds.filter((id) => id !== action.collectionId);
  return {
    ...look,
    viewerCollectionIds: action.isSaved ? [...otherIds, action.collectionId] : otherIds,
  };
}

/** Returns the profile as the server will hold it after `action`. */
export function applyActionToProfile(profile: Profile, action: QueuedAction): Profile {
  if (action.type !== 'follow' || action.userId !== profile.id) return profile;
  const countChange = Number(action.isFollowing) - Number(profile.isFollowing);
  return {
    ...profile,
    isFollowing: action.isFollowing,
    followerCount: profile.followerCount + countChange,
  };
}

/** A follow is queued only when it changes the state, so each one moves the count by one. */
export function applyActionToOwnProfile(profile: Profile, action: QueuedAction): Profile {
  if (action.type !== 'follow') return profile;
  const countChange = action.isFollowing ? 1 : -1;
  return { ...profile, followingCount: Math.max(profile.followingCount + countChange, 0) };
}
