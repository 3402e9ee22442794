import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/spacing';

export const GRID_COLUMN_COUNT = 2;

// FlashList has no column gap, so each cell is padded by half of it.
const CELL_PADDING = spacing.md / 2;

export const gridStyles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter - CELL_PADDING },
  header: { paddingHorizontal: CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
