import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { spacing } from '../../styles/spacing';
import { SheetHeader } from './SheetHeader';
import { SheetModal } from './SheetModal';

type Props = {
  title: string;
  onClose: () => void;
  /** Replaces the row that shows `title`. */
  header?: ReactNode;
  children: ReactNode;
};

/** A sheet as tall as its content, which scrolls when it overflows. Mount it to open it. */
export function Sheet({ title, onClose, header, children }: Props) {
  const paddingBottom = useBottomPadding();

  return (
    <SheetModal accessibilityLabel={title} onClose={onClose}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {header ?? <SheetHeader title={title} onClose={onClose} />}
        {children}
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
