import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../styles/spacing';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

type Props = {
  rowCount?: number;
  avatarSize?: number;
};

/** The loading state of a list whose rows have an avatar and two lines. */
export function RowsSkeleton({ rowCount = 6, avatarSize = 48 }: Props) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton style={[styles.avatar, { width: avatarSize, height: avatarSize }]} />
          <View style={styles.lines}>
            <Skeleton style={styles.shortLine} />
            <Skeleton style={styles.longLine} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  avatar: { borderRadius: radii.round },
  lines: { flex: 1, gap: spacing.sm },
  shortLine: { width: '35%', height: 12 },
  longLine: { width: '70%', height: 12 },
});
