import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import type { LeaderboardEntry } from '../../types/api.generated';
import { AppPressable } from '../common/AppPressable';
import { RankSummary } from './RankSummary';

type Props = {
  entry: LeaderboardEntry | null;
  onPress: () => void;
};

export function ViewerRank({ entry, onPress }: Props) {
  const user = useCurrentUser();

  return (
    <AppPressable accessibilityHint="Opens your profile" onPress={onPress} style={styles.bar}>
      <RankSummary
        rank={entry?.rank}
        user={user}
        name={entry ? 'You' : 'You · Unranked'}
        score={entry?.score ?? 0}
        color="textInverse"
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: 14,
    paddingVertical: 3,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
});
