import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import { AppPressable } from './AppPressable';
import { ControlText } from './ControlText';

type Props = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'tab';
  isSelected?: boolean;
};

export function Chip({ label, onPress, role = 'button', isSelected }: Props) {
  return (
    <AppPressable role={role} aria-selected={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <ControlText variant="label" color={isSelected ? 'textInverse' : 'textSecondary'}>
          {label}
        </ControlText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    maxWidth: 220,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.text },
});
