type PickedPhoto = { uri: string; width: number; height: number };

let pickedPhotos: PickedPhoto[] | null;
let isCameraAllowed: boolean;

/** Sets what the gallery and the camera return. Until then the user cancels them. */
export function setPickedPhotos(...photos: Partial<PickedPhoto>[]) {
  pickedPhotos = photos.map((photo) => ({
    uri: 'photo.heic',
    width: 1080,
    height: 1440,
    ...photo,
  }));
}

export function setCameraAllowed(isAllowed: boolean) {
  isCameraAllowed = isAllowed;
}

const launchPicker = async () => ({ canceled: pickedPhotos === null, assets: pickedPhotos });
const getCameraPermission = async () => ({ granted: isCameraAllowed });

jest.doMock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(launchPicker),
  launchImageLibraryAsync: jest.fn(launchPicker),
  getCameraPermissionsAsync: jest.fn(getCameraPermission),
  requestCameraPermissionsAsync: jest.fn(getCameraPermission),
}));

beforeEach(() => {
  pickedPhotos = null;
  isCameraAllowed = true;
});
