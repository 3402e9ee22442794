import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { UserSummary } from '../../types/api.generated';
import { AppPressable } from './AppPressable';

type Props = {
  user: UserSummary;
  children: ReactNode;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function ProfileLink({
  user,
  children,
  accessibilityLabel = `@${user.handle}'s profile`,
  style,
}: Props) {
  const navigation = useStackNavigation();

  return (
    <AppPressable
      aria-label={accessibilityLabel}
      onPress={() => navigation.push('UserProfile', { userId: user.id })}
      style={style}
    >
      {children}
    </AppPressable>
  );
}
