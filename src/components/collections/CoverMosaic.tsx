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
      <View style={[styles.cover, styles.emptyArea]}>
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
      <View style={[styles.sideColumn, sidePhotos.length === 0 && styles.emptyArea]}>
        {sidePhotos.map(({ thumbnailUrl, thumbhash }) => (
          <PhotoImage
            key={thumbnailUrl}
            url={thumbnailUrl}
            thumbhash={thumbhash}
            style={styles.sidePhoto}
          />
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
  emptyArea: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  mainPhoto: { flex: 2 },
  sideColumn: { flex: 1, gap: PHOTO_GAP },
  sidePhoto: { flex: 1 },
});
