import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

type Props = {
  icon: Icon;
  label: string;
  /** Omitted when `trailing` is the control, as a switch is. */
  onPress?: () => void;
  color?: 'text' | 'danger';
  trailing?: ReactNode;
};

export function MenuRow({ icon: RowIcon, label, onPress, color = 'text', trailing }: Props) {
  const content = (
    <View style={styles.row}>
      <RowIcon size={22} color={colors[color]} />
      <AppText variant="bodyMedium" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailing}
    </View>
  );

  return onPress ? <AppPressable onPress={onPress}>{content}</AppPressable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
