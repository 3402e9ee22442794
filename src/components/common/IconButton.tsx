import type { Icon, IconWeight } from 'phosphor-react-native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import { AppPressable } from './AppPressable';
import { ControlText } from './ControlText';

type Props = {
  icon: Icon;
  accessibilityLabel: string;
  onPress: () => void;
  /** Short text after the icon, such as a count. */
  text?: string;
  weight?: IconWeight;
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon: ButtonIcon,
  accessibilityLabel,
  onPress,
  text,
  weight = 'regular',
  size = 24,
  color = 'text',
  isDisabled = false,
  style,
}: Props) {
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, text !== undefined && styles.buttonWithText, style]}
    >
      <ButtonIcon size={size} weight={weight} color={colors[isDisabled ? 'iconMuted' : color]} />
      {text !== undefined && (
        <ControlText variant="label" color={color}>
          {text}
        </ControlText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  buttonWithText: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
