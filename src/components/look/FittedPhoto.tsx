import { StyleSheet } from 'react-native';

import type { LookPhoto } from '../../types/api.generated';
import { getPhotoFrame, isPhotoLetterboxed, type Size } from '../../utils/tagGeometry';
import { PhotoImage } from './PhotoImage';

const BLUR_RADIUS = 24;

type Props = {
  photo: LookPhoto;
  container: Size;
};

export function FittedPhoto({ photo, container }: Props) {
  return (
    <>
      {isPhotoLetterboxed(photo, container) && (
        <PhotoImage
          url={photo.thumbnailUrl}
          thumbhash={photo.thumbhash}
          blurRadius={BLUR_RADIUS}
          style={styles.backdrop}
        />
      )}
      <PhotoImage
        url={photo.url}
        thumbhash={photo.thumbhash}
        style={[styles.photo, getPhotoFrame(photo, container)]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Extends past the container, which then clips the blur's faded edge.
  backdrop: { position: 'absolute', inset: -2 * BLUR_RADIUS },
  photo: { position: 'absolute' },
});
