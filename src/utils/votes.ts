import type { Look, VoteValue } from '../types/api.generated';

const MIN_VOTE_COUNT_FOR_PERCENT = 5;

/** The share of the card's width past which a released drag votes. */
export const COMMIT_DISTANCE_RATIO = 0.3;

const MIN_FLICK_VELOCITY = 700;
const MIN_FLICK_DISTANCE = 24;

/** Returns the share of THING votes from 0 to 100, or null while too few people have voted. */
export function getThingPercent(look: Pick<Look, 'thingCount' | 'nothingCount'>): number | null {
  const voteCount = look.thingCount + look.nothingCount;
  if (voteCount < MIN_VOTE_COUNT_FOR_PERCENT) return null;
  return Math.round((look.thingCount / voteCount) * 100);
}

/** Returns the vote that a released drag casts. A flick back towards the centre cancels it. */
export function getSwipeVote(
  translationX: number,
  velocityX: number,
  cardWidth: number,
): VoteValue | null {
  'worklet';
  const distance = Math.abs(translationX);
  const outwardVelocity = velocityX * Math.sign(translationX);
  if (outwardVelocity <= -MIN_FLICK_VELOCITY) return null;

  const isFlick = outwardVelocity >= MIN_FLICK_VELOCITY && distance >= MIN_FLICK_DISTANCE;
  if (!isFlick && distance < cardWidth * COMMIT_DISTANCE_RATIO) return null;
  return translationX > 0 ? 'thing' : 'nothing';
}
