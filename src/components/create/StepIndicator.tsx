import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';

const STEP_NUMBERS = [1, 2] as const;

type Props = {
  stepNumber: (typeof STEP_NUMBERS)[number];
};

export function StepIndicator({ stepNumber }: Props) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
      style={styles.row}
    >
      {STEP_NUMBERS.map((number) => (
        <View key={number} style={[styles.step, number <= stepNumber && styles.reachedStep]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginHorizontal: spacing.gutter,
    marginBottom: 14,
  },
  step: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.accent },
});
