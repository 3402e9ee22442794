import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { ResolvedDraftPhoto } from '../../hooks/useLookDraft';
import { useTileDrag } from '../../hooks/useTileDrag';
import { moveDraftPhoto, removeDraftPhoto } from '../../stores/lookDraftStore';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { formatQuantity, joinDetails } from '../../utils/format';
import type { Size } from '../../utils/tagGeometry';
import { AppPressable } from '../common/AppPressable';
import { Badge } from '../common/Badge';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { PhotoMenuSheet } from './PhotoMenuSheet';
import { PhotoPreview } from './PhotoPreview';

type Props = {
  photo: ResolvedDraftPhoto;
  photoIndex: number;
  photoCount: number;
  size: Size;
  displayOrder: SharedValue<string[]>;
};

export function DraftPhotoTile({ photo, photoIndex, photoCount, size, displayOrder }: Props) {
  const menuSheet = useDisclosure();
  const removalSheet = useDisclosure();
  const { gesture, positionStyle } = useTileDrag({
    tileId: photo.id,
    index: photoIndex,
    size,
    displayOrder,
    onMove: moveDraftPhoto,
  });
  const photoNumber = photoIndex + 1;
  const isCover = photoIndex === 0;
  const tagCount = photo.tags.length;

  function handleRemove() {
    menuSheet.close();
    if (tagCount > 0) removalSheet.open();
    else void removeDraftPhoto(photo);
  }

  return (
    <>
      <GestureDetector gesture={gesture.withTestId(`drag-photo-${photoNumber}`)}>
        <Animated.View style={[styles.tile, size, positionStyle]}>
          <AppPressable
            aria-label={joinDetails(
              `Photo ${photoNumber} of ${photoCount}`,
              isCover ? 'Cover' : null,
            )}
            accessibilityHint="Opens options to move or remove it"
            onPress={menuSheet.open}
          >
            <PhotoPreview photo={photo} style={[styles.photo, size]} />
          </AppPressable>
          <View aria-hidden style={styles.badges}>
            {isCover && <Badge label="Cover" style={styles.coverBadge} />}
            {tagCount > 0 && (
              <Badge
                icon={TagIcon}
                label={String(tagCount)}
                background="surface"
                style={styles.tagBadge}
              />
            )}
          </View>
          <AppPressable
            aria-label={`Remove photo ${photoNumber}`}
            onPress={handleRemove}
            style={styles.removeTarget}
          >
            <View style={styles.removeButton}>
              <XIcon size={14} weight="bold" color={colors.textInverse} />
            </View>
          </AppPressable>
        </Animated.View>
      </GestureDetector>
      {menuSheet.isOpen && (
        <PhotoMenuSheet
          photoIndex={photoIndex}
          photoCount={photoCount}
          onRemove={handleRemove}
          onClose={menuSheet.close}
        />
      )}
      {removalSheet.isOpen && (
        <ConfirmSheet
          title={`Remove photo ${photoNumber}?`}
          message={`Its ${formatQuantity(tagCount, 'tag')} will be removed with it.`}
          confirmLabel="Remove photo"
          onConfirm={() => removeDraftPhoto(photo)}
          onClose={removalSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, left: 0 },
  photo: { borderRadius: radii.tile },
  badges: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  coverBadge: { position: 'absolute', bottom: 6, left: 6 },
  tagBadge: { position: 'absolute', top: 7, left: 6 },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 6,
    paddingLeft: spacing.md,
    paddingBottom: spacing.md,
  },
  removeButton: { padding: 6, borderRadius: radii.round, backgroundColor: colors.photoOverlayDark },
});
