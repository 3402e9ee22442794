import { Fragment, useEffect } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { ResolvedDraftPhoto } from '../../hooks/useLookDraft';
import type { Size } from '../../utils/tagGeometry';
import { DraftPhotoTile } from './DraftPhotoTile';

type Props = {
  photos: ResolvedDraftPhoto[];
  tileSize: Size;
};

/** The first cells of the photo grid. A tile is positioned absolutely, so a spacer reserves its cell. */
export function DraftPhotoTiles({ photos, tileSize }: Props) {
  const displayOrder = useSharedValue<string[]>([]);

  useEffect(() => displayOrder.set(photos.map(({ id }) => id)), [displayOrder, photos]);

  return photos.map((photo, photoIndex) => (
    <Fragment key={photo.id}>
      <View style={tileSize} />
      <DraftPhotoTile
        photo={photo}
        photoIndex={photoIndex}
        photoCount={photos.length}
        size={tileSize}
        displayOrder={displayOrder}
      />
    </Fragment>
  ));
}
