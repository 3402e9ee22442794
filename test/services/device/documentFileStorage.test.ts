// Runs on the in-memory file system that expo-file-system provides for Jest.
import { File, Paths } from 'expo-file-system';

import { documentFileStorage } from '../../../src/services/device/documentFileStorage';

const cachedPhoto = new File(Paths.cache, 'picked.jpg');

beforeEach(() => {
  Paths.document.list().forEach((entry) => entry.delete());
  cachedPhoto.write('photo bytes');
});

it('keeps a saved file after the system empties the cache directory', async () => {
  await documentFileStorage.saveFile(cachedPhoto.uri, 'user-1/photo.jpg');

  cachedPhoto.delete();

  expect(await new File(Paths.document, 'user-1/photo.jpg').text()).toBe('photo bytes');
});

it('saves a file into a directory that already exists', async () => {
  await documentFileStorage.saveFile(cachedPhoto.uri, 'user-1/first.jpg');

  await documentFileStorage.saveFile(cachedPhoto.uri, 'user-1/second.jpg');

  expect(await documentFileStorage.getFileUri('user-1/second.jpg')).toBe(
    `${Paths.document.uri}user-1/second.jpg`,
  );
});

it('rejects when the source file is missing', async () => {
  cachedPhoto.delete();

  await expect(documentFileStorage.saveFile(cachedPhoto.uri, 'user-1/photo.jpg')).rejects.toThrow();
});

it('creates an upload part with the fields that React Native requires', async () => {
  await documentFileStorage.saveFile(cachedPhoto.uri, 'user-1/photo.jpg');

  expect(await documentFileStorage.createUploadPart('user-1/photo.jpg')).toEqual({
    uri: `${Paths.document.uri}user-1/photo.jpg`,
    name: 'photo.jpg',
    type: 'application/octet-stream',
  });
});

it('has no URI for a deleted file', async () => {
  await documentFileStorage.saveFile(cachedPhoto.uri, 'user-1/photo.jpg');

  await documentFileStorage.deleteFile('user-1/photo.jpg');

  expect(await documentFileStorage.getFileUri('user-1/photo.jpg')).toBeNull();
});

it("deletes one user's directory and keeps another's", async () => {
  await documentFileStorage.saveFile(cachedPhoto.uri, 'user-1/photo.jpg');
  await documentFileStorage.saveFile(cachedPhoto.uri, 'user-2/photo.jpg');

  await documentFileStorage.deleteDirectory('user-1');

  expect(Paths.document.list().map((entry) => entry.name)).toEqual(['user-2']);
});

it.each(['deleteFile', 'deleteDirectory'] as const)('%s accepts a missing path', async (method) => {
  await expect(documentFileStorage[method]('missing')).resolves.toBeUndefined();
});
