import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { MAGIC_CODE_LENGTH, normalizeMagicCode } from '../../utils/accountSchemas';
import { AppTextInput } from '../common/AppTextInput';
import { ControlText } from '../common/ControlText';

type Props = {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
};

/** One invisible input covers the digit boxes, so paste, autofill and screen readers all work. */
export function CodeInput({ code, isInvalid, onChange }: Props) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: MAGIC_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalidBox,
              isFocused && index === code.length && styles.activeBox,
            ]}
          >
            <ControlText variant="title">{code[index]}</ControlText>
          </View>
        ))}
      </View>
      <AppTextInput
        aria-label={`${MAGIC_CODE_LENGTH}-digit code`}
        value={code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        onChangeText={(text) => onChange(normalizeMagicCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  box: {
    flexBasis: 50,
    flexShrink: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.text },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: colors.transparent },
});
