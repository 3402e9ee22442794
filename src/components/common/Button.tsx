import type { Icon, IconWeight } from 'phosphor-react-native';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import { AppPressable } from './AppPressable';
import { ControlText } from './ControlText';

const VARIANTS = {
  primary: { background: 'accent', content: 'text' },
  secondary: { background: 'surfaceMuted', content: 'text' },
  surface: { background: 'surface', content: 'text' },
  dark: { background: 'text', content: 'textInverse' },
  danger: { background: 'danger', content: 'textInverse' },
  dangerMuted: { background: 'dangerMuted', content: 'danger' },
  plain: { background: 'transparent', content: 'text' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'compact';
  icon?: Icon;
  iconWeight?: IconWeight;
  iconPosition?: 'leading' | 'trailing';
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: ButtonIcon,
  iconWeight = 'bold',
  iconPosition = 'leading',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const { background, content } = VARIANTS[variant];
  // The spinner replaces the icon or else covers the label, so that the width never changes.
  const isLabelCovered = isLoading && !ButtonIcon;

  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        styles[iconPosition],
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={colors[content]}
          style={isLabelCovered && StyleSheet.absoluteFill}
        />
      )}
      {!isLoading && ButtonIcon && (
        <ButtonIcon
          size={size === 'regular' ? 20 : 18}
          weight={iconWeight}
          color={colors[content]}
        />
      )}
      <ControlText
        variant={size === 'regular' ? 'button' : 'bodyStrong'}
        color={isLabelCovered ? 'transparent' : content}
      >
        {label}
      </ControlText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.round,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  leading: { flexDirection: 'row' },
  trailing: { flexDirection: 'row-reverse' },
  disabled: { opacity: 0.45 },
});
