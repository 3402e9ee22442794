export const CORRUPT_PHOTO_URI = 'corrupt.jpg';

export const mockResize = jest.fn();
export const mockSave = jest.fn(async (uri, _options) => ({ uri, width: 1080, height: 1440 }));

// The result keeps its source's URI, so a test can tell which photo was uploaded.
function createContext(uri: string) {
  const image = { saveAsync: (options: object) => mockSave(uri, options), release() {} };

  return {
    resize: mockResize,
    async renderAsync() {
      if (uri === CORRUPT_PHOTO_URI) throw new Error(`Cannot decode uri ${uri}`);
      return image;
    },
    release() {},
  };
}

jest.doMock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn(createContext) },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
