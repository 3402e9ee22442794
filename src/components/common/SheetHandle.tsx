import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';

export function SheetHandle() {
  return (
    <View style={styles.container}>
      <View style={styles.indicator} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  indicator: {
    width: 36,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
});
