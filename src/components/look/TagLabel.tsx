import { StyleSheet, View } from 'react-native';

import { colors, shadows } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { clampValue, type Point, type Size } from '../../utils/tagGeometry';
import { AppPressable } from '../common/AppPressable';
import { ControlText } from '../common/ControlText';

const DISTANCE_FROM_DOT = 18;
const TRACK_HEIGHT = 52;

type Props = {
  name: string;
  priceText?: string | null;
  /** The centre of the dot, in the container's coordinates. */
  point: Point;
  container: Size;
  /** The least distance from the container's side. */
  edgeInset?: number;
  onPress: () => void;
};

/** A tag's name, on the side of its dot that has more room. The dot is the accessible control. */
export function TagLabel({
  name,
  priceText,
  point,
  container,
  edgeInset = spacing.sm,
  onPress,
}: Props) {
  const top = clampValue(point.y - TRACK_HEIGHT / 2, 0, container.height - TRACK_HEIGHT);
  const sideStyle =
    point.x <= container.width / 2
      ? { left: point.x + DISTANCE_FROM_DOT, right: edgeInset }
      : [
          styles.leftOfDot,
          { left: edgeInset, right: container.width - point.x + DISTANCE_FROM_DOT },
        ];

  return (
    <View aria-hidden style={[styles.track, sideStyle, { top }]}>
      <AppPressable tabIndex={-1} hitSlop={spacing.sm} onPress={onPress} style={styles.label}>
        <ControlText variant="badge">{name}</ControlText>
        {!!priceText && (
          <ControlText variant="micro" color="textSecondary">
            {priceText}
          </ControlText>
        )}
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  leftOfDot: { justifyContent: 'flex-end' },
  label: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
});
