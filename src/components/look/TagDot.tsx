import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { colors } from '../../styles/colors';
import { radii, sizes } from '../../styles/spacing';

const APPEAR_SPRING = { duration: 250, dampingRatio: 0.6 };

type Props = {
  /** White by default, yellow for a tag with a coupon, red for a draft tag with an error. */
  color: 'surface' | 'accent' | 'danger';
};

/** A dot centred in a square of the minimum touch target size. */
export function TagDot({ color }: Props) {
  const scale = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => scale.set(withSpring(1, APPEAR_SPRING)), [scale]);

  return (
    <View style={styles.target}>
      <Animated.View style={[styles.ring, scaleStyle]}>
        <View style={[styles.core, { backgroundColor: colors[color] }]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 4,
    borderWidth: 1,
    borderColor: colors.photoOverlayLight,
    borderRadius: radii.round,
    backgroundColor: colors.photoOverlayDark,
  },
  core: { width: 14, height: 14, borderRadius: radii.round },
});
