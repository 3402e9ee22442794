import { StyleSheet, View } from 'react-native';

import { RowsSkeleton } from '../common/RowsSkeleton';
import { Skeleton } from '../common/Skeleton';
import { podiumStyles } from './Podium';
import { RANK_AVATAR_SIZE } from './RankSummary';

const COLUMN_HEIGHTS = [170, 220, 150];

export function LeaderboardSkeleton() {
  return (
    <>
      <View style={podiumStyles.podium}>
        {COLUMN_HEIGHTS.map((height) => (
          <Skeleton key={height} style={[styles.column, { height }]} />
        ))}
      </View>
      <RowsSkeleton avatarSize={RANK_AVATAR_SIZE} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
