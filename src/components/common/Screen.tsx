import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../styles/colors';

type Props = {
  children: ReactNode;
};

/** Clears the status bar. The tab bar, a ScreenFooter or a list's padding clears the home bar. */
export function Screen({ children }: Props) {
  const insets = useSafeAreaInsets();

  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
