import type { Icon } from 'phosphor-react-native';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii } from '../../styles/spacing';
import type { CoverPhoto } from '../../types/api.generated';
import { PhotoImage } from '../look/PhotoImage';

export const COVER_ASPECT_RATIO = 8 / 7;

const PHOTO_GAP = 2;

type Props = {
  photos: CoverPhoto[];
  /** Shown while there is no photo. */
  emptyIcon: Icon;
};

/** The newest photo, large, with up to two more beside it. */
export function CoverMosaic({ photos, emptyIcon: EmptyIcon }: Props) {
  const [mainPhoto, ...sidePhotos] = photos;

  if (!mainPhoto) {
    return (
      <View style={[styles.cover, styles.emptyCover]}>
        <EmptyIcon size={36} color={colors.iconMuted} />
      </View>
    );
  }

  return (
    <View style={styles.cover}>
      <PhotoImage
        url={mainPhoto.thumbnailUrl}
        thumbhash={mainPhoto.thumbhash}
        style={styles.mainPhoto}
      />
      <View style={styles.sideColumn}>
        {[sidePhotos[0], sidePhotos[1]].map((photo, index) => (
          <View key={index} style={styles.sideCell}>
            {photo && (
              <PhotoImage
                url={photo.thumbnailUrl}
                thumbhash={photo.thumbhash}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: COVER_ASPECT_RATIO,
    flexDirection: 'row',
    gap: PHOTO_GAP,
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
  emptyCover: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  mainPhoto: { flex: 2 },
  sideColumn: { flex: 1, gap: PHOTO_GAP },
  sideCell: { flex: 1, backgroundColor: colors.surfaceMuted },
});
