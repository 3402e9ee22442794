import { StyleSheet, View } from 'react-native';

import { useFollow } from '../../hooks/useFollow';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import type { ListedUser } from '../../types/api.generated';
import { AppPressable } from '../common/AppPressable';
import { Button } from '../common/Button';
import { ControlText } from '../common/ControlText';

type Props = {
  profile: ListedUser;
  /** `inline` fits a header or a row; `primary` is a profile's main action. */
  variant?: 'inline' | 'primary';
};

export function FollowButton({ profile, variant = 'inline' }: Props) {
  const { isFollowing, toggleFollow } = useFollow(profile);
  const label = isFollowing ? 'Unfollow' : 'Follow';
  const accessibilityLabel = `${label} @${profile.handle}`;

  if (variant === 'primary') {
    return (
      <Button
        label={label}
        accessibilityLabel={accessibilityLabel}
        variant={isFollowing ? 'secondary' : 'primary'}
        size="compact"
        onPress={toggleFollow}
      />
    );
  }

  return (
    <AppPressable aria-label={accessibilityLabel} onPress={toggleFollow} style={styles.target}>
      <View style={[styles.pill, isFollowing && styles.followingPill]}>
        <ControlText variant="label" color={isFollowing ? 'text' : 'textInverse'}>
          {label}
        </ControlText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minWidth: 80,
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  followingPill: { backgroundColor: colors.surfaceMuted },
});
