import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { withSpring } from 'react-native-reanimated';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { RETURN_SPRING, useSwipeGesture } from '../../hooks/useSwipeGesture';
import { PHOTO_ASPECT_RATIO, radii } from '../../styles/spacing';
import type { Look, VoteValue } from '../../types/api.generated';
import { LookPhotos } from './LookPhotos';
import { SwipeStamps } from './SwipeStamps';

/** A drag that first moves this far vertically scrolls the screen instead. */
const SCROLL_DISTANCE = 10;

function animateReturn(): number {
  'worklet';
  return withSpring(0, RETURN_SPRING);
}

type Props = {
  look: Look;
  /** Omitted for the viewer's own look. */
  onVote?: (value: VoteValue) => void;
};

/** The photos on Look detail, where a swipe votes and springs back. */
export function SwipeablePhotos({ look, onVote }: Props) {
  const [size, handleLayout] = useLayoutSize();
  const isNarrowScreen = useIsNarrowScreen();
  const { gesture, dragStyle, progress } = useSwipeGesture({
    width: size?.width ?? Infinity,
    isEnabled: onVote !== undefined,
    animateVote: animateReturn,
    onVote: (value) => onVote?.(value),
  });

  return (
    <View
      onLayout={handleLayout}
      style={[styles.container, isNarrowScreen && styles.shortContainer]}
    >
      <GestureDetector
        gesture={gesture
          .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
          .withTestId('detail-swipe')}
        touchAction="pan-y"
      >
        <Animated.View style={[styles.photos, dragStyle]}>
          <LookPhotos look={look} onVote={onVote} />
          <SwipeStamps progress={progress} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { zIndex: 1, aspectRatio: PHOTO_ASPECT_RATIO },
  // Keeps the vote buttons above the composer.
  shortContainer: { aspectRatio: 5 / 6 },
  photos: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
});
