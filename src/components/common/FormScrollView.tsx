import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../styles/spacing';
import { ScreenFooter } from './ScreenFooter';

/** Leaves room under the focused input for its error and the next control. */
const KEYBOARD_OFFSET = 96;

type Props = {
  children: ReactNode;
  /** Sits at the bottom of the screen, or after the fields when they overflow it. */
  footer?: ReactNode;
};

export function FormScrollView({ children, footer }: Props) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.fields}>{children}</View>
      <ScreenFooter>{footer}</ScreenFooter>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  fields: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
