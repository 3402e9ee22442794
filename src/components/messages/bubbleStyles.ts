import { StyleSheet } from 'react-native';

import { colors } from '../../styles/colors';
import { sizes } from '../../styles/spacing';

export const BUBBLE_RADIUS = 20;
const TAIL_RADIUS = 6;
const VOICE_WIDTH = 244;

const textBubble = {
  minWidth: sizes.touchTarget,
  maxWidth: '80%',
  minHeight: sizes.touchTarget,
  justifyContent: 'center',
  paddingHorizontal: 14,
  paddingVertical: 10,
  borderRadius: BUBBLE_RADIUS,
} as const;

export const bubbleStyles = StyleSheet.create({
  ownText: { ...textBubble, borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.accent },
  receivedText: {
    ...textBubble,
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surfaceMuted,
  },
  ownVoice: { width: VOICE_WIDTH, backgroundColor: colors.accentMuted },
  receivedVoice: { width: VOICE_WIDTH },
});
