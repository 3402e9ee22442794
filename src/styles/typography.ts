import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import type { TextStyle } from 'react-native';

const regular = 'PlusJakartaSans-Regular';
const medium = 'PlusJakartaSans-Medium';
const semiBold = 'PlusJakartaSans-SemiBold';
const bold = 'PlusJakartaSans-Bold';
const extraBold = 'PlusJakartaSans-ExtraBold';

export const fontAssets = {
  [regular]: PlusJakartaSans_400Regular,
  [medium]: PlusJakartaSans_500Medium,
  [semiBold]: PlusJakartaSans_600SemiBold,
  [bold]: PlusJakartaSans_700Bold,
  [extraBold]: PlusJakartaSans_800ExtraBold,
};

export const textStyles = {
  display: { fontFamily: extraBold, fontSize: 34, lineHeight: 39, letterSpacing: -1 },
  stamp: { fontFamily: extraBold, fontSize: 32, lineHeight: 40, letterSpacing: 0.5 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  price: { fontFamily: medium, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: regular, fontSize: 16 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: semiBold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Upper bound on the system text scale for content that can wrap or scroll. */
export const MAX_FONT_SCALE = 1.6;

/** Upper bound on the system text scale inside controls that share a fixed row. */
export const MAX_CONTROL_FONT_SCALE = 1.2;
