import { StyleSheet, View } from 'react-native';

import { colors, shadows } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import { clampValue, type Point, type Size } from '../../utils/tagGeometry';
import { AppPressable } from '../common/AppPressable';
import { ControlText } from '../common/ControlText';

const DISTANCE_FROM_DOT = 18;

type Props = {
  name: string;
  priceText?: string | null;
  /** The centre of the dot, in the container's coordinates. */
  point: Point;
  container: Size;
  onPress: () => void;
};

/** A tag's name, on the side of its dot that has more room. The dot is the accessible control. */
export function TagLabel({ name, priceText, point, container, onPress }: Props) {
  const top = clampValue(point.y - sizes.touchTarget / 2, 0, container.height - sizes.touchTarget);
  const sideStyle =
    point.x <= container.width / 2
      ? [styles.rightOfDot, { left: point.x + DISTANCE_FROM_DOT }]
      : [styles.leftOfDot, { right: container.width - point.x + DISTANCE_FROM_DOT }];

  return (
    <View aria-hidden style={[styles.track, sideStyle, { top }]}>
      <AppPressable tabIndex={-1} hitSlop={spacing.sm} onPress={onPress} style={styles.label}>
        <ControlText variant="badge">{name}</ControlText>
        {!!priceText && (
          <ControlText variant="badge" style={styles.price}>
            · {priceText}
          </ControlText>
        )}
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  rightOfDot: { right: spacing.sm },
  leftOfDot: { left: spacing.sm, justifyContent: 'flex-end' },
  label: {
    flexShrink: 1,
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  price: { flexShrink: 0, maxWidth: 64 },
});
