import { useEffect, useEffectEvent } from 'react';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { VoteValue } from '../types/api.generated';
import { RETURN_SPRING, useSwipeGesture } from './useSwipeGesture';

/** Far enough, in card widths, that the corner of a tilted card has left the screen. */
const EXIT_DISTANCE_RATIO = 1.35;
const EXIT_DURATION_MS = 320;
const EXIT_TIMING = { duration: EXIT_DURATION_MS, easing: Easing.linear };
const FADE_TIMING = {
  duration: EXIT_DURATION_MS,
  easing: Easing.exp,
  reduceMotion: ReduceMotion.Never,
};

const NUDGE_DISTANCE = 36;
const NUDGE_DELAY_MS = 700;

type Options = {
  width: number;
  isTop: boolean;
  /** The vote that removed this card from the stack. Undo sets it back to undefined. */
  vote: VoteValue | undefined;
  shouldNudge: boolean;
  onVote: (value: VoteValue) => void;
};

/** The swipe of a feed card, which leaves the screen after a vote by gesture or by button. */
export function useCardSwipe({ width, isTop, vote, shouldNudge, onVote }: Options) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);

  function animateVote(value: VoteValue, translationX: number): number {
    'worklet';
    if (isMotionReduced) return translationX;
    return withTiming((value === 'thing' ? width : -width) * EXIT_DISTANCE_RATIO, EXIT_TIMING);
  }

  const { translateX, ...swipe } = useSwipeGesture({
    width,
    isEnabled: isTop,
    animateVote,
    onVote,
  });

  // After a swipe the exit is already running; Reanimated continues a timing with the same target.
  const handleVoteChange = useEffectEvent((value: VoteValue | undefined) => {
    translateX.set(value ? animateVote(value, translateX.get()) : withSpring(0, RETURN_SPRING));
    opacity.set(withTiming(value ? 0 : 1, value ? FADE_TIMING : { duration: 0 }));
  });
  useEffect(() => handleVoteChange(vote), [vote]);

  useEffect(() => {
    if (!shouldNudge) return;
    const nudge = withSequence(
      withTiming(NUDGE_DISTANCE),
      withTiming(-NUDGE_DISTANCE, { duration: 500 }),
      withTiming(0),
    );
    translateX.set(withDelay(NUDGE_DELAY_MS, nudge));
  }, [shouldNudge, translateX]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return { ...swipe, fadeStyle };
}
