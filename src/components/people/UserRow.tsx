import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { spacing } from '../../styles/spacing';
import type { UserSummary } from '../../types/api.generated';
import { AppPressable } from '../common/AppPressable';
import { Avatar } from '../common/Avatar';
import { ControlText } from '../common/ControlText';

type Props = {
  user: UserSummary;
  /** Sits beside the pressable area, so it can be a button. */
  trailing?: ReactNode;
  /** Defaults to opening the user's profile. */
  onPress?: () => void;
};

export function UserRow({ user, trailing, onPress }: Props) {
  const navigation = useStackNavigation();

  return (
    <View style={styles.row}>
      <AppPressable
        onPress={onPress ?? (() => navigation.push('UserProfile', { userId: user.id }))}
        style={styles.user}
      >
        <Avatar user={user} size={48} />
        <View style={styles.names}>
          <ControlText variant="bodyStrong">@{user.handle}</ControlText>
          <ControlText variant="caption" color="textSecondary">
            {user.displayName}
          </ControlText>
        </View>
      </AppPressable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  user: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  names: { flex: 1 },
});
