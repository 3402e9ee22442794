import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { spacing } from '../../styles/spacing';
import type { Profile } from '../../types/api.generated';
import { Button } from '../common/Button';
import { MessageButton } from '../messages/MessageButton';
import { UnblockButton } from '../safety/UnblockButton';
import { FollowButton } from './FollowButton';

type Props = {
  profile: Profile;
};

export function ProfileActions({ profile }: Props) {
  const navigation = useStackNavigation();
  const isOwnProfile = useCurrentUser().id === profile.id;

  if (isOwnProfile) {
    return (
      <Button
        label="Edit profile"
        variant="secondary"
        size="compact"
        onPress={() => navigation.navigate('EditProfile')}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.action}>
        {profile.isBlocked ? (
          <UnblockButton user={profile} />
        ) : (
          <FollowButton profile={profile} variant="primary" />
        )}
      </View>
      <View style={styles.action}>
        <MessageButton profile={profile} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
