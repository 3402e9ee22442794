import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fillField, pressButton } from '../support/actions';
import {
  addTag,
  fireGesture,
  getUploadedUris,
  renderNewLook,
  renderTagging,
  waitForOwnLook,
} from '../support/createLook';
import { storedFiles } from '../support/deviceServices';
import { setAppState } from '../support/mocks/appState';
import { CORRUPT_PHOTO_URI } from '../support/mocks/expoImageManipulator';
import { setCameraAllowed, setPickedPhotos } from '../support/mocks/expoImagePicker';
import { restartApp } from '../support/renderApp';

async function publishDraft() {
  await pressButton('Next: tag products');
  await pressButton('Publish');
  await waitForOwnLook();
}

function getNextButton() {
  return screen.getByRole('button', { name: 'Next: tag products' });
}

describe('photos', () => {
  it('requires at least one photo', async () => {
    await renderNewLook();

    expect(getNextButton()).toBeDisabled();
  });

  it('keeps only as many photos of a selection as fit', async () => {
    await renderNewLook('1.jpg', '2.jpg', '3.jpg');
    setPickedPhotos({ uri: '4.jpg' }, { uri: '5.jpg' }, { uri: '6.jpg' });

    await pressButton('Gallery');

    expect(await screen.findByText('5 of 5 photos')).toBeOnTheScreen();
    expect(screen.getByText(/There's room for 2 photos/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Gallery' })).toBeNull();
  });

  it('names a corrupt photo of a selection and keeps the others', async () => {
    await renderNewLook();
    setPickedPhotos({ uri: '1.jpg' }, { uri: CORRUPT_PHOTO_URI }, { uri: '3.jpg' });

    await pressButton('Gallery');

    expect(await screen.findByText(/Photo 2 of the 3 you chose/)).toBeOnTheScreen();
    expect(await screen.findByText('2 of 5 photos')).toBeOnTheScreen();
  });

  it('reorders photos with a drag', async () => {
    await renderNewLook('1.jpg', '2.jpg', '3.jpg');

    await fireGesture('drag-photo-1', { translationX: 260, translationY: 10 });
    await publishDraft();

    expect(getUploadedUris()).toEqual(['2.jpg', '3.jpg', '1.jpg']);
  });

  it("reorders photos from a photo's menu", async () => {
    await renderNewLook('1.jpg', '2.jpg', '3.jpg');

    await pressButton('Photo 3 of 3');
    await pressButton('Make cover');
    await publishDraft();

    expect(getUploadedUris()).toEqual(['3.jpg', '1.jpg', '2.jpg']);
  });

  it("deletes a removed photo's file", async () => {
    await renderNewLook('1.jpg', '2.jpg');

    await pressButton('Remove photo 1');

    expect([...storedFiles.values()]).toEqual(['2.jpg']);
  });

  it('requires a confirmation before removing a photo that has tags', async () => {
    await renderTagging();
    await addTag('Knot tee');
    await pressButton('Back');

    await pressButton('Remove photo 1');

    expect(await screen.findByText('Its 1 tag will be removed with it.')).toBeOnTheScreen();
    expect(storedFiles.size).toBe(1);
  });
});

describe('camera', () => {
  async function denyCamera() {
    setCameraAllowed(false);
    await renderNewLook();
    await pressButton('Camera');
    await screen.findByText('Camera access is off');
  }

  it('is disabled, with a link to Settings, when its permission is denied', async () => {
    await denyCamera();

    await pressButton('Open Settings');

    expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('takes a photo after the permission is granted in Settings', async () => {
    await denyCamera();
    await setAppState('background');
    setCameraAllowed(true);
    await setAppState('active');
    setPickedPhotos({ uri: 'camera.jpg' });

    await pressButton('Camera');

    expect(await screen.findByText('1 of 5 photos')).toBeOnTheScreen();
  });
});

describe('caption', () => {
  it('accepts 300 family emoji', async () => {
    await renderNewLook('1.jpg');

    await fillField('Caption', '👨‍👩‍👧‍👦'.repeat(300));

    expect(screen.getByText('300/300')).toBeOnTheScreen();
    expect(getNextButton()).toBeEnabled();
  });

  it('refuses 301 characters', async () => {
    await renderNewLook('1.jpg');

    await fillField('Caption', 'a'.repeat(301));

    expect(screen.getByText('Use 300 characters or fewer')).toBeOnTheScreen();
    expect(getNextButton()).toBeDisabled();
  });
});

describe('draft', () => {
  it('survives a restart, with a tag whose form was still open', async () => {
    await renderNewLook('1.jpg');
    await fillField('Caption', 'Cargos three ways');
    await pressButton('Next: tag products');
    await pressButton('Tag a product');
    await fillField('Product name', 'Knot tee');

    await restartApp({ route: { name: 'NewLook' } });

    expect(await screen.findByLabelText('Caption')).toHaveDisplayValue('Cargos three ways');
    await pressButton('Next: tag products');
    expect(await screen.findByRole('button', { name: 'Fix tag: Knot tee' })).toBeOnTheScreen();
  });

  it('is deleted with its files on Discard', async () => {
    await renderNewLook('1.jpg', '2.jpg');
    await fillField('Caption', 'Cargos three ways');

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(await screen.findByText('0 of 5 photos')).toBeOnTheScreen();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('');
    expect(storedFiles.size).toBe(0);
  });
});
