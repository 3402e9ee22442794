import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/spacing';
import { SheetHeader } from './SheetHeader';
import { SheetModal } from './SheetModal';

const SNAP_POINTS = ['82%'];

type Props = {
  title: string;
  onClose: () => void;
  children: ReactNode;
};

/** A tall sheet of fixed height, for content that scrolls by itself. Mount it to open it. */
export function ListSheet({ title, onClose, children }: Props) {
  return (
    <SheetModal
      accessibilityLabel={title}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      onClose={onClose}
    >
      <View style={styles.header}>
        <SheetHeader title={title} onClose={onClose} />
      </View>
      {children}
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter },
});
