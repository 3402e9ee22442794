jest.doMock('expo-image', () => {
  const expoImage = jest.requireActual('expo-image');
  Object.assign(expoImage.Image, {
    prefetch: jest.fn(async () => true),
    clearDiskCache: jest.fn(async () => true),
    clearMemoryCache: jest.fn(async () => true),
  });
  return expoImage;
});
