import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { UserSummary } from '../../types/api.generated';
import { AppPressable } from './AppPressable';

type Props = {
  user: UserSummary;
  children: ReactNode;
  /** Needed only when `children` holds no text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function ProfileLink({ user, children, accessibilityLabel, style }: Props) {
  const navigation = useStackNavigation();

  return (
    <AppPressable
      aria-label={accessibilityLabel}
      accessibilityHint="Opens the profile"
      onPress={() => navigation.push('UserProfile', { userId: user.id })}
      style={style}
    >
      {children}
    </AppPressable>
  );
}
