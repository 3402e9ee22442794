import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type Ref, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { colors } from '../../styles/colors';
import { MAX_FONT_SCALE, textStyles } from '../../styles/typography';
import { IsInsideSheetContext } from './SheetModal';

// The library types its ref as the component, although it forwards the TextInput instance.
const SheetTextInput = BottomSheetTextInput as unknown as typeof TextInput;

export type AppTextInputProps = TextInputProps & {
  ref?: Ref<TextInput>;
};

/** An unframed input. A sheet rises above the keyboard only for its own input component. */
export function AppTextInput({ style, ...props }: AppTextInputProps) {
  const Input = use(IsInsideSheetContext) ? SheetTextInput : TextInput;

  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      selectionColor={colors.accentStrong}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}
