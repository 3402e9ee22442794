import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../styles/spacing';
import { ErrorState } from '../common/ErrorState';
import { Skeleton } from '../common/Skeleton';
import { GridSkeleton } from '../grid/GridSkeleton';
import { gridStyles } from '../grid/gridStyles';
import { PROFILE_AVATAR_SIZE } from './ProfileHeader';

type Props = {
  error: Error | null;
  onRetry: () => unknown;
};

/** Stands in for a profile that is loading or failed to load. */
export function ProfilePlaceholder({ error, onRetry }: Props) {
  if (error) return <ErrorState error={error} onRetry={onRetry} />;

  return (
    <View style={gridStyles.content}>
      <View style={[gridStyles.header, styles.header]}>
        <View style={styles.row}>
          <Skeleton style={styles.avatar} />
          <View style={styles.lines}>
            <Skeleton style={styles.name} />
            <Skeleton style={styles.bio} />
          </View>
        </View>
        <View style={styles.row}>
          <Skeleton style={[styles.tile, styles.scoreTile]} />
          <Skeleton style={styles.tile} />
          <Skeleton style={styles.tile} />
        </View>
        <Skeleton style={styles.controls} />
      </View>
      <GridSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  avatar: { width: PROFILE_AVATAR_SIZE, height: PROFILE_AVATAR_SIZE, borderRadius: radii.round },
  lines: { flex: 1, gap: spacing.md, paddingLeft: spacing.sm },
  name: { width: '45%', height: 16 },
  bio: { width: '85%', height: 12 },
  tile: { flex: 1, height: 66 },
  scoreTile: { flex: 1.5 },
  controls: { height: sizes.touchTarget, borderRadius: radii.round },
});
