import { useWindowDimensions } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../styles/typography';

const MIN_REGULAR_WIDTH = 340;

/** True when a small phone or large text leaves so little width that decoration is dropped. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_CONTROL_FONT_SCALE) < MIN_REGULAR_WIDTH;
}
