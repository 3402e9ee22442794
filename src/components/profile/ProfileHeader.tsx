import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/spacing';
import type { Profile } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ProfileStats } from './ProfileStats';

export const PROFILE_AVATAR_SIZE = 84;

type Props = {
  profile: Profile;
  /** The tabs or buttons under the figures. */
  children: ReactNode;
};

export function ProfileHeader({ profile, children }: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar user={profile} size={PROFILE_AVATAR_SIZE} />
        <View style={styles.text}>
          <AppText variant="heading">{profile.displayName}</AppText>
          {!!profile.bio && <AppText color="textSecondary">{profile.bio}</AppText>}
        </View>
      </View>
      <ProfileStats profile={profile} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: 6 },
  identity: { flexDirection: 'row', gap: spacing.lg },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
});
