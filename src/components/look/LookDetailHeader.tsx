import { StarFourIcon } from 'phosphor-react-native/src/icons/StarFour';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useProfile } from '../../queries/profiles';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/spacing';
import type { Look } from '../../types/api.generated';
import { formatCount } from '../../utils/format';
import { Avatar } from '../common/Avatar';
import { ControlText } from '../common/ControlText';
import { ProfileLink } from '../common/ProfileLink';
import { ScreenHeader } from '../common/ScreenHeader';
import { OwnLookMenuButton } from '../create/OwnLookMenuButton';
import { FollowButton } from '../profile/FollowButton';
import { LookSafetyButton } from '../safety/LookSafetyButton';

type Props = {
  look: Look;
  isOwnLook: boolean;
};

export function LookDetailHeader({ look, isOwnLook }: Props) {
  const { creator } = look;
  const isNarrowScreen = useIsNarrowScreen();
  const { data: profile, isError } = useProfile(creator.id);
  // Offline the follow state can be unknown, and following twice changes nothing.
  const followTarget = profile ?? (isError && { ...creator, isFollowing: false });
  const scoreText = profile && `${formatCount(profile.thingScore)} THING score`;

  const actions = isOwnLook ? (
    <OwnLookMenuButton look={look} />
  ) : (
    <>
      {followTarget && <FollowButton profile={followTarget} />}
      <LookSafetyButton look={look} />
    </>
  );

  return (
    <ScreenHeader actions={actions}>
      <ProfileLink user={creator} style={styles.creator}>
        {!isNarrowScreen && <Avatar user={creator} size={36} />}
        <View style={styles.names}>
          <ControlText variant="bodyStrong">@{creator.handle}</ControlText>
          {!!scoreText && (
            <View style={styles.score}>
              <StarFourIcon size={12} weight="fill" color={colors.textSecondary} />
              <ControlText variant="caption" color="textSecondary">
                {scoreText}
              </ControlText>
            </View>
          )}
        </View>
      </ProfileLink>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  creator: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  names: { flex: 1 },
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
