import type { Icon } from 'phosphor-react-native';
import { StyleSheet, type ViewStyle } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { AppPressable } from '../common/AppPressable';
import { ControlText } from '../common/ControlText';
import { IconCircle } from '../common/IconCircle';

type Props = {
  icon: Icon;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
  style: ViewStyle;
};

export function PhotoSourceTile({ icon, label, isDisabled, onPress, style }: Props) {
  return (
    <AppPressable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, style, isDisabled && styles.disabled]}
    >
      <IconCircle icon={icon} />
      <ControlText variant="captionStrong">{label}</ControlText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  disabled: { opacity: 0.45 },
});
