import { StyleSheet, View } from 'react-native';

import { PHOTO_ASPECT_RATIO } from '../../styles/spacing';
import { Skeleton } from '../common/Skeleton';
import { SkeletonGroup } from '../common/SkeletonGroup';
import { GRID_COLUMN_COUNT, gridStyles } from './gridStyles';

const TILE_COUNT = 4;

type Props = {
  aspectRatio?: number;
};

export function GridSkeleton({ aspectRatio = PHOTO_ASPECT_RATIO }: Props) {
  return (
    <SkeletonGroup style={styles.grid}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <View key={index} style={[gridStyles.cell, styles.cell]}>
          <Skeleton style={{ aspectRatio }} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${100 / GRID_COLUMN_COUNT}%` },
});
