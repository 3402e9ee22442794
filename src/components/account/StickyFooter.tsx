import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { ScreenFooter } from '../common/ScreenFooter';

type Props = {
  children: ReactNode;
};

/** A footer that rises with the keyboard, which then covers its padding for the home bar. */
export function StickyFooter({ children }: Props) {
  const homeBarPadding = useBottomPadding() - spacing.md;

  return (
    <KeyboardStickyView offset={{ opened: homeBarPadding }} style={styles.footer}>
      <ScreenFooter>{children}</ScreenFooter>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: colors.background },
});
