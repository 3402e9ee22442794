import { useEffect } from 'react';
import {
  interpolate,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const COVERED_CARD_SCALE = 0.97;

/** Names the dragged card, so that the progress of a finished swipe never scales another one. */
export type StackDrag = { lookId: string; progress: number } | null;

type Options = {
  lookId: string;
  /** The look on the card directly above this one, undefined for the top card. */
  coveringLookId: string | undefined;
  swipeProgress: Readonly<Pick<SharedValue<number>, 'get'>>;
  stackDrag: SharedValue<StackDrag>;
};

/** Publishes this card's drag to the stack, and grows this card as the one above is dragged away. */
export function useCardScale({ lookId, coveringLookId, swipeProgress, stackDrag }: Options) {
  const targetGrowth = coveringLookId === undefined ? 1 : 0;
  // Separate values, because a late update from the leaving card would cancel a running timing.
  const restingGrowth = useSharedValue(targetGrowth);
  const dragGrowth = useSharedValue(0);

  useAnimatedReaction(
    () => Math.abs(swipeProgress.get()),
    (progress) => stackDrag.set({ lookId, progress }),
  );

  useAnimatedReaction(
    () => stackDrag.get(),
    (drag) => {
      if (drag && drag.lookId === coveringLookId) dragGrowth.set(drag.progress);
    },
  );

  useEffect(() => restingGrowth.set(withTiming(targetGrowth)), [restingGrowth, targetGrowth]);

  return useAnimatedStyle(() => {
    const growth = Math.max(restingGrowth.get(), dragGrowth.get());
    return { transform: [{ scale: interpolate(growth, [0, 1], [COVERED_CARD_SCALE, 1]) }] };
  });
}
