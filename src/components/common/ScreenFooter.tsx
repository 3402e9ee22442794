import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { spacing } from '../../styles/spacing';

type Props = {
  children: ReactNode;
};

export function ScreenFooter({ children }: Props) {
  const paddingBottom = useBottomPadding();

  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
