import type { Icon } from 'phosphor-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { ControlText } from './ControlText';

type Props = {
  label: string;
  icon?: Icon;
  background?: ColorName;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

export function Badge({
  label,
  icon: BadgeIcon,
  background = 'accent',
  color = 'text',
  style,
}: Props) {
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {BadgeIcon && <BadgeIcon size={14} weight="fill" color={colors[color]} />}
      <ControlText variant="badge" color={color}>
        {label}
      </ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
});
