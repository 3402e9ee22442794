import { useEffect } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '../../styles/colors';
import { radii } from '../../styles/spacing';

const PULSE_DURATION_MS = 800;

type Props = {
  style: StyleProp<ViewStyle>;
};

export function Skeleton({ style }: Props) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return <Animated.View style={[styles.block, style, pulseStyle]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.tile, backgroundColor: colors.surfaceMuted },
});
