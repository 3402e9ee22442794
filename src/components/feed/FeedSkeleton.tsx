import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { RowsSkeleton } from '../common/RowsSkeleton';
import { Skeleton } from '../common/Skeleton';

export function FeedSkeleton() {
  return (
    <View style={styles.card}>
      <Skeleton style={styles.photo} />
      <RowsSkeleton rowCount={1} avatarSize={40} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: spacing.lg,
    paddingBottom: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  photo: { flex: 1, borderRadius: 0 },
});
