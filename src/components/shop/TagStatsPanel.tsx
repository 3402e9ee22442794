import { StyleSheet, View } from 'react-native';

import { useTagStats } from '../../queries/looks';
import { getErrorMessage } from '../../services/api/errorMessages';
import { spacing } from '../../styles/spacing';
import type { Look } from '../../types/api.generated';
import { formatCount, joinDetails } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { MenuGroup } from '../common/MenuGroup';
import { Skeleton } from '../common/Skeleton';
import { ProductThumbnail } from '../look/ProductThumbnail';

type Props = {
  look: Look;
};

/** Shows the look's owner how many people used each tag. */
export function TagStatsPanel({ look }: Props) {
  const { data: stats, error, refetch } = useTagStats(look.id);

  const rows = look.photos.flatMap((photo, photoIndex) =>
    photo.tags.map((tag) => {
      const counts = stats?.items.find(({ tagId }) => tagId === tag.id);
      return (
        <View key={tag.id} accessible style={styles.row}>
          <ProductThumbnail photo={photo} position={tag} size={44} />
          <View style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {tag.name}
            </AppText>
            {counts ? (
              <AppText variant="caption" color="textSecondary">
                {joinDetails(
                  `${formatCount(counts.openCount)} opened the link`,
                  tag.couponCode && `${formatCount(counts.copyCount)} copied the code`,
                )}
              </AppText>
            ) : (
              <Skeleton style={styles.countsSkeleton} />
            )}
          </View>
          {photoIndex > 0 && (
            <AppText variant="caption" color="textSecondary">
              Photo {photoIndex + 1}
            </AppText>
          )}
        </View>
      );
    }),
  );

  return (
    <View style={styles.panel}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading">
          Tag activity
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Only you see this
        </AppText>
      </View>
      {error && !stats ? (
        <ErrorBanner
          title="Tag activity didn't load"
          message={getErrorMessage(error)}
          action={
            <Button label="Retry" variant="surface" size="compact" onPress={() => void refetch()} />
          }
        />
      ) : (
        <MenuGroup>{rows}</MenuGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingTop: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1 },
  countsSkeleton: { width: '60%', height: 12, marginVertical: 3 },
});
