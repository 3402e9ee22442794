import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { MAX_CONTROL_FONT_SCALE } from '../../styles/typography';
import type { Profile } from '../../types/api.generated';
import { formatCount } from '../../utils/format';
import { AppPressable } from '../common/AppPressable';
import { Badge } from '../common/Badge';
import { ControlText } from '../common/ControlText';
import { ThingScore } from './ThingScore';

const FOLLOW_TILES = [
  { relation: 'followers', label: 'Followers', countField: 'followerCount' },
  { relation: 'following', label: 'Following', countField: 'followingCount' },
] as const;

// Without a flexBasis, Yoga measures a row of growing children at the full width.
const FOLLOW_TILES_WIDTH = 170;

type Props = {
  profile: Profile;
};

export function ProfileStats({ profile }: Props) {
  const navigation = useStackNavigation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CONTROL_FONT_SCALE);
  // The score is live and the rank is a snapshot, which can outlast the last vote.
  const rank = profile.thingScore > 0 ? profile.rank : null;
  const rankText = rank === null ? 'Unranked' : `#${rank.toLocaleString('en-US')}`;

  return (
    <View style={styles.stats}>
      <View
        accessible
        role="group"
        aria-label={`THING score ${profile.thingScore}, ${rankText}`}
        style={[styles.tile, styles.scoreTile]}
      >
        <View style={styles.scoreRow}>
          <ThingScore score={profile.thingScore} variant="heading" />
          <Badge label={rankText} background={rank === null ? 'surface' : 'accent'} />
        </View>
        <ControlText variant="caption" color="textSecondary">
          THING score
        </ControlText>
      </View>
      <View style={[styles.followTiles, { flexBasis: FOLLOW_TILES_WIDTH * fontScale }]}>
        {FOLLOW_TILES.map(({ relation, label, countField }) => (
          <AppPressable
            key={relation}
            disabled={profile.isBlocked}
            onPress={() => navigation.push('FollowList', { userId: profile.id, relation })}
            style={styles.tile}
          >
            <ControlText variant="heading">{formatCount(profile[countField])}</ControlText>
            <ControlText variant="caption" color="textSecondary">
              {label}
            </ControlText>
          </AppPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The follow tiles move to a second row when long figures or large text need the room.
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  followTiles: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  scoreTile: { backgroundColor: colors.accentMuted },
  scoreRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
});
