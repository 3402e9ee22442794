import type { Icon, IconWeight } from 'phosphor-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, shadows } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { AppText } from './AppText';

type Props = {
  icon: Icon;
  iconWeight?: IconWeight;
  message: string;
};

export function StatusPill({ icon: PillIcon, iconWeight, message }: Props) {
  return (
    <View role="status" style={styles.pill}>
      <View>
        <PillIcon size={20} weight={iconWeight} color={colors.accent} />
      </View>
      <AppText variant="label" color="textInverse" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.card,
  },
  message: { flexShrink: 1 },
});
