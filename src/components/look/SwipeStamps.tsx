import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { spacing } from '../../styles/spacing';
import { VoteStamp } from './VoteStamp';

type Props = {
  /** From -1 for NOTHING to 1 for THING. */
  progress: DerivedValue<number>;
};

export function SwipeStamps({ progress }: Props) {
  const thingStyle = useAnimatedStyle(() => ({ opacity: Math.max(progress.get(), 0) }));
  const nothingStyle = useAnimatedStyle(() => ({ opacity: Math.max(-progress.get(), 0) }));

  return (
    <>
      <Animated.View style={[styles.stamp, styles.thing, thingStyle]}>
        <VoteStamp value="thing" />
      </Animated.View>
      <Animated.View style={[styles.stamp, styles.nothing, nothingStyle]}>
        <VoteStamp value="nothing" />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  // Below the middle of the photo, where it covers no face.
  stamp: { position: 'absolute', top: '46%', pointerEvents: 'none' },
  thing: { left: spacing.xl, transform: [{ rotate: '-14deg' }] },
  nothing: { right: spacing.lg, transform: [{ rotate: '14deg' }] },
});
