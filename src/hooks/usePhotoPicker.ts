import { useMutation } from '@tanstack/react-query';
import {
  getCameraPermissionsAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { useState } from 'react';

import { convertPhoto, type LocalPhoto } from '../services/photoConversion';
import { showErrorToast } from '../services/toast';
import { formatQuantity } from '../utils/format';
import { useResumeEffect } from './useResumeEffect';

const PICKER_ERROR_MESSAGES = {
  gallery: "Those photos couldn't be opened. Choose others.",
  camera: "The camera couldn't be opened.",
};

type Options = {
  /** How many photos the user can select at once. */
  maxPhotoCount?: number;
  /** Receives each converted photo, in selection order. Keep its file with `saveUserFile`. */
  onPhotoPicked: (photo: LocalPhoto) => Promise<unknown> | void;
};

/** Picks photos from the gallery or the camera. A failure is shown as a toast. */
export function usePhotoPicker({ maxPhotoCount = 1, onPhotoPicked }: Options) {
  const [pendingPhotoCount, setPendingPhotoCount] = useState(0);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  useResumeEffect(async () => {
    if (isCameraDenied) setIsCameraDenied(!(await getCameraPermissionsAsync()).granted);
  });

  // The system photo picker needs no permission on either platform.
  async function launchGallery() {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: maxPhotoCount > 1,
      selectionLimit: maxPhotoCount,
      orderedSelection: true,
    });
    return assets;
  }

  async function launchCamera() {
    const { granted } = await requestCameraPermissionsAsync();
    setIsCameraDenied(!granted);
    return granted ? (await launchCameraAsync()).assets : null;
  }

  // Sequential, so that only one full-size bitmap is in memory.
  async function importPhotos(selection: ImagePickerAsset[]) {
    // Android's fallback document picker ignores selectionLimit.
    const photos = selection.slice(0, maxPhotoCount);
    if (photos.length < selection.length) {
      showErrorToast(
        `There's room for ${formatQuantity(maxPhotoCount, 'photo')}. The rest were left out.`,
      );
    }

    for (const [photoIndex, photo] of photos.entries()) {
      setPendingPhotoCount(photos.length - photoIndex);
      try {
        await onPhotoPicked(await convertPhoto(photo));
      } catch {
        const subject =
          photos.length > 1
            ? `Photo ${photoIndex + 1} of the ${photos.length} you chose`
            : 'That photo';
        showErrorToast(
          `${subject} couldn't be added. It may be damaged or in an unsupported format.`,
        );
      }
    }
    setPendingPhotoCount(0);
  }

  const picking = useMutation({
    mutationFn: async (source: 'gallery' | 'camera') => {
      const selection = await (source === 'gallery' ? launchGallery() : launchCamera());
      if (selection) await importPhotos(selection);
    },
    onError: (_error, source) => showErrorToast(PICKER_ERROR_MESSAGES[source]),
  });

  return {
    pickFromGallery: () => picking.mutate('gallery'),
    takePhoto: () => picking.mutate('camera'),
    /** True from opening a picker until its last photo is delivered. */
    isPicking: picking.isPending,
    /** The number of selected photos that are not delivered yet. */
    pendingPhotoCount,
    isCameraDenied,
  };
}
