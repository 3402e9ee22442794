import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  title: string;
  onClose: () => void;
  leading?: ReactNode;
};

export function SheetHeader({ title, onClose, leading }: Props) {
  return (
    <View style={styles.header}>
      {leading}
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon={XIcon}
        size={22}
        accessibilityLabel="Close"
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  closeButton: { marginRight: -spacing.md },
});
