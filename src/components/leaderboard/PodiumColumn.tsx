import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { StarFourIcon } from 'phosphor-react-native/src/icons/StarFour';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import type { LeaderboardEntry } from '../../types/api.generated';
import { Avatar } from '../common/Avatar';
import { ControlText } from '../common/ControlText';
import { ProfileLink } from '../common/ProfileLink';
import { ThingScore } from '../profile/ThingScore';

// The height follows the rank and not the column, so tied creators stand level.
const STEP_HEIGHT_BY_RANK: Record<number, number> = { 1: 100, 2: 78 };
const MIN_STEP_HEIGHT = 66;

type Props = {
  /** Absent when fewer than three creators have a score. */
  entry: LeaderboardEntry | undefined;
};

export function PodiumColumn({ entry }: Props) {
  if (!entry) {
    return (
      <View aria-hidden style={styles.column}>
        <View style={[styles.step, styles.vacantStep]}>
          <StarFourIcon size={20} color={colors.iconMuted} />
        </View>
      </View>
    );
  }

  const { rank, score, user } = entry;
  const isWinner = rank === 1;
  const minHeight = STEP_HEIGHT_BY_RANK[rank] ?? MIN_STEP_HEIGHT;

  return (
    <ProfileLink user={user} style={styles.column}>
      {isWinner && <CrownSimpleIcon size={22} weight="fill" color={colors.accentStrong} />}
      <View style={[styles.ring, isWinner && styles.winnerRing]}>
        <Avatar user={user} size={isWinner ? 80 : 64} />
      </View>
      <ControlText variant="captionStrong">@{user.handle}</ControlText>
      <View style={[styles.step, isWinner && styles.winnerStep, { minHeight }]}>
        <ControlText variant="title">{rank}</ControlText>
        <ThingScore score={score} variant="captionStrong" />
      </View>
    </ProfileLink>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  ring: { padding: 3, borderWidth: 2, borderColor: colors.border, borderRadius: radii.round },
  winnerRing: { borderColor: colors.accent },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  winnerStep: { backgroundColor: colors.accent },
  vacantStep: {
    height: MIN_STEP_HEIGHT,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.transparent,
  },
});
