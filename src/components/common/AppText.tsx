import { Text, type TextProps } from 'react-native';

import { type ColorName, colors } from '../../styles/colors';
import { MAX_FONT_SCALE, textStyles, type TextVariant } from '../../styles/typography';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function AppText({ variant = 'body', color = 'text', align, style, ...props }: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
