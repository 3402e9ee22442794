import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { CharacterCounter } from './CharacterCounter';
import { ErrorText } from './ErrorText';

export type TextFieldProps = Omit<AppTextInputProps, 'style'> & {
  label: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Longer text is kept, for the form to refuse. */
  maxCharacterCount?: number;
  labelAccessory?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  error,
  hint,
  maxCharacterCount,
  labelAccessory,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <AppText variant="captionStrong">{label}</AppText>
        {labelAccessory}
        {maxCharacterCount !== undefined && (
          <CharacterCounter text={inputProps.value ?? ''} maxCharacterCount={maxCharacterCount} />
        )}
      </View>
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        {leading}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {!!error && <ErrorText message={error} />}
      {!error && !!hint && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.text },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  multilineInput: { minHeight: 104, maxHeight: 180, textAlignVertical: 'top' },
});
