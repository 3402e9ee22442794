import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../styles/spacing';

/** The padding that keeps content at the bottom of the window clear of the home bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.gutter);
}
