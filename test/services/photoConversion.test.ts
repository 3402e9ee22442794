import { convertPhoto } from '../../src/services/photoConversion';
import { mockResize, mockSave } from '../support/mocks/expoImageManipulator';

it.each([
  [{ width: 3024, height: 4032 }, { height: 2048 }],
  [{ width: 4032, height: 3024 }, { width: 2048 }],
])('scales %j by its longer edge', async (size, expectedResize) => {
  await convertPhoto({ uri: 'photo.heic', ...size });

  expect(mockResize.mock.calls).toEqual([[expectedResize]]);
});

it('does not enlarge a small photo', async () => {
  await convertPhoto({ uri: 'photo.png', width: 600, height: 800 });

  expect(mockResize).not.toHaveBeenCalled();
});

it.each([
  ['image/heic', 'jpeg'],
  ['image/png', 'png'],
])('saves %s as %s', async (mimeType, format) => {
  await convertPhoto({ uri: 'photo', mimeType, width: 600, height: 800 });

  expect(mockSave).toHaveBeenCalledWith('photo', expect.objectContaining({ format }));
});
