import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { Avatar } from '../common/Avatar';
import { ControlText } from '../common/ControlText';
import { ThingScore } from '../profile/ThingScore';

export const RANK_AVATAR_SIZE = 40;

type Props = {
  rank: number | undefined;
  user: ComponentProps<typeof Avatar>['user'];
  name: string;
  score: number;
  color?: ColorName;
};

/** The content of a leaderboard row. */
export function RankSummary({ rank, user, name, score, color }: Props) {
  return (
    <View style={styles.row}>
      <ControlText variant="bodyStrong" color={color} align="center" style={styles.rank}>
        {rank?.toLocaleString('en-US') ?? '–'}
      </ControlText>
      <Avatar user={user} size={RANK_AVATAR_SIZE} />
      <ControlText variant="bodyStrong" color={color} style={styles.name}>
        {name}
      </ControlText>
      <ThingScore score={score} variant="bodyStrong" color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rank: { minWidth: 28, flexShrink: 0 },
  name: { flex: 1 },
});
