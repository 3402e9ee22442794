import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { type StackDrag, useCardScale } from '../../hooks/useCardScale';
import { useCardSwipe } from '../../hooks/useCardSwipe';
import { colors, shadows } from '../../styles/colors';
import { radii } from '../../styles/spacing';
import type { Look, VoteValue } from '../../types/api.generated';
import { SwipeStamps } from '../look/SwipeStamps';
import { FeedCardContent } from './FeedCardContent';

export type StackCard = {
  look: Look;
  /** Set once the card has been voted on. */
  vote?: VoteValue;
  /** Set while another card lies on this one. */
  coveringLookId?: string;
};

type Props = StackCard & {
  width: number;
  stackDrag: SharedValue<StackDrag>;
  isHintVisible: boolean;
  onVote: (lookId: string, value: VoteValue) => void;
};

// Each card owns its offsets and votes on its own look, so no value is reset between two swipes.
export function FeedCard({
  look,
  vote,
  coveringLookId,
  width,
  stackDrag,
  isHintVisible,
  onVote,
}: Props) {
  const isTop = vote === undefined && coveringLookId === undefined;
  const handleVote = useCallback((value: VoteValue) => onVote(look.id, value), [look.id, onVote]);

  const { gesture, progress, dragStyle, fadeStyle } = useCardSwipe({
    width,
    isTop,
    vote,
    shouldNudge: isTop && isHintVisible,
    onVote: handleVote,
  });
  const scaleStyle = useCardScale({
    lookId: look.id,
    coveringLookId,
    swipeProgress: progress,
    stackDrag,
  });
  const liftStyle = useAnimatedStyle(() => ({ opacity: Math.abs(progress.get()) }));

  return (
    <Animated.View
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, !isTop && styles.inactive, scaleStyle]}
    >
      <GestureDetector gesture={gesture.withTestId(`swipe-${look.id}`)}>
        <Animated.View style={[styles.card, dragStyle, fadeStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.liftShadow, liftStyle]} />
          <FeedCardContent serverLook={look} onVote={handleVote} />
          <SwipeStamps progress={progress} />
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
  card: {
    flex: 1,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  liftShadow: { borderRadius: radii.card, boxShadow: shadows.raised },
});
