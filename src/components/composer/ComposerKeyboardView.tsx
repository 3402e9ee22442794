import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { spacing } from '../../styles/spacing';

type Props = {
  children: ReactNode;
};

/** Keeps a list and its Composer above the keyboard. It must be the last child of a Screen. */
export function ComposerKeyboardView({ children }: Props) {
  // The keyboard covers the home bar, so the composer's padding for it goes under the keyboard.
  const keyboardOffset = spacing.sm - useBottomPadding();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.container}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
