import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { Size } from '../utils/tagGeometry';

const MAX_EDGE_LENGTH = 2_048;
const JPEG_QUALITY = 0.85;

export type LocalPhoto = Size & { uri: string };

/** Writes an upright, scaled copy to the cache directory, in a format that the API accepts. */
export async function convertPhoto(photo: ImagePickerAsset): Promise<LocalPhoto> {
  // JPEG encoding turns transparent pixels black, whereas the API puts them on white.
  const format = photo.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(photo.uri);
  const longerEdge = photo.width > photo.height ? 'width' : 'height';
  if (photo[longerEdge] > MAX_EDGE_LENGTH) context.resize({ [longerEdge]: MAX_EDGE_LENGTH });

  // Both objects hold a native bitmap, which would otherwise wait for the garbage collector.
  const image = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await image
    .saveAsync({ format, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return { uri, width, height };
}
