import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../styles/typography';
import { AppText } from './AppText';

/** One line of text in a row: it truncates, and grows only slightly with the system text size. */
export function ControlText({ style, ...props }: ComponentProps<typeof AppText>) {
  return (
    <AppText
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[styles.text, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
