import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii } from '../../styles/spacing';
import { getZoomedFrame, type Point, type Size } from '../../utils/tagGeometry';
import { PhotoImage } from './PhotoImage';

const ZOOM = 2.6;

type Props = {
  photo: Size & { url: string; thumbhash?: string };
  /** The tag's position, as fractions of the photo. */
  position: Point;
  size: number;
};

/** A square crop of the photo around a tag. */
export function ProductThumbnail({ photo, position, size }: Props) {
  const container = { width: size, height: size };

  return (
    <View aria-hidden style={[styles.container, container]}>
      <PhotoImage
        url={photo.url}
        thumbhash={photo.thumbhash}
        style={[styles.photo, getZoomedFrame(photo, container, position, ZOOM)]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', borderRadius: radii.thumbnail, backgroundColor: colors.border },
  photo: { position: 'absolute' },
});
