import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { ResolvedDraftPhoto } from '../../hooks/useLookDraft';
import type { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { PHOTO_ASPECT_RATIO, spacing } from '../../styles/spacing';
import { MAX_PHOTO_COUNT } from '../../utils/lookEditing';
import { getTileSize, TILE_GAP } from '../../utils/photoGrid';
import { AppText } from '../common/AppText';
import { PermissionNotice } from '../common/PermissionNotice';
import { Skeleton } from '../common/Skeleton';
import { SkeletonGroup } from '../common/SkeletonGroup';
import { DraftPhotoTiles } from './DraftPhotoTiles';
import { PhotoSourceTile } from './PhotoSourceTile';

type Props = {
  photos: ResolvedDraftPhoto[];
  picker: ReturnType<typeof usePhotoPicker>;
};

export function DraftPhotoGrid({ photos, picker }: Props) {
  const [grid, handleLayout] = useLayoutSize();
  const tileSize = getTileSize(grid?.width ?? 0);
  const tileCount = photos.length + picker.pendingPhotoCount;
  const sourceStyle = tileCount === 0 ? styles.largeSource : tileSize;

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {grid && (
        <View style={styles.grid}>
          <DraftPhotoTiles photos={photos} tileSize={tileSize} />
          {Array.from({ length: picker.pendingPhotoCount }, (_, index) => (
            <SkeletonGroup key={index}>
              <Skeleton style={tileSize} />
            </SkeletonGroup>
          ))}
          {tileCount < MAX_PHOTO_COUNT && (
            <>
              <PhotoSourceTile
                icon={ImagesIcon}
                label="Gallery"
                isDisabled={picker.isPicking}
                onPress={picker.pickFromGallery}
                style={sourceStyle}
              />
              <PhotoSourceTile
                icon={CameraIcon}
                label="Camera"
                isDisabled={picker.isPicking || picker.isCameraDenied}
                onPress={picker.takePhoto}
                style={sourceStyle}
              />
            </>
          )}
        </View>
      )}
      <AppText variant="caption" color="textSecondary">
        {photos.length > 1
          ? 'Hold and drag a photo to reorder.'
          : `Add up to ${MAX_PHOTO_COUNT} photos. The first is the cover.`}
      </AppText>
      {picker.isCameraDenied && (
        <PermissionNotice
          icon={CameraSlashIcon}
          title="Camera access is off"
          message="Turn it on to photograph a look, or choose from your gallery."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  // Yoga ignores the aspectRatio of a stretched child in a wrapping row.
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: TILE_GAP },
  largeSource: { flex: 1, aspectRatio: PHOTO_ASPECT_RATIO },
});
