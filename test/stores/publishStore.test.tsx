import { act, screen, waitFor } from '@testing-library/react-native';

import { useLookDraftStore } from '../../src/stores/lookDraftStore';
import { startSession } from '../../src/stores/sessionStore';
import { addSession, addUser, looks, media } from '../api/records';
import { failNextRequest, getRequests, pauseRequests } from '../api/requests';
import { pressButton } from '../support/actions';
import { addTag, getUploadedUris, renderTagging, waitForOwnLook } from '../support/createLook';
import { storedFiles } from '../support/deviceServices';
import { getCurrentRoute, navigateTo, setOnline } from '../support/renderApp';

it('replaces the Create screens with the new look', async () => {
  await renderTagging();

  await pressButton('Publish');
  await waitForOwnLook();
  await pressButton('Back');

  expect(getCurrentRoute()?.name).toBe('Feed');
});

it('deletes the published draft and its files', async () => {
  await renderTagging();

  await pressButton('Publish');

  await waitForOwnLook();
  expect(useLookDraftStore.getState().photos).toEqual([]);
  expect(storedFiles.size).toBe(0);
});

describe('during the upload', () => {
  async function startPausedUpload() {
    await renderTagging(['1.jpg', '2.jpg']);
    const resumeUploads = pauseRequests('POST /media');
    await pressButton('Publish');
    await waitFor(() => expect(getUploadedUris()).toEqual(['1.jpg']));
    return resumeUploads;
  }

  it('shows 100% progress once every photo is uploaded', async () => {
    await renderTagging(['1.jpg', '2.jpg']);
    pauseRequests('POST /looks');

    await pressButton('Publish');

    expect(
      await screen.findByRole('progressbar', { name: 'Almost there' }),
    ).toHaveAccessibilityValue({ now: 100 });
  });

  it('continues after the user leaves, without changing their screen', async () => {
    const resumeUploads = await startPausedUpload();

    await pressButton('Close');
    resumeUploads();

    expect(await screen.findByText('Your look is live')).toBeOnTheScreen();
    expect(getCurrentRoute()?.name).toBe('Feed');
  });

  it('sends no further request after Cancel', async () => {
    const resumeUploads = await startPausedUpload();

    await pressButton('Cancel');
    resumeUploads();
    await waitFor(() => expect(useLookDraftStore.getState().photos[0].mediaId).not.toBeNull());
    await addTag('Knot tee');

    expect(getRequests('POST /media', 'POST /looks')).toHaveLength(1);
  });

  it('stops when another user signs in', async () => {
    const resumeUploads = await startPausedUpload();

    await act(() => startSession(addSession(addUser())));
    resumeUploads();
    await waitFor(() => expect(media.size).toBe(1));
    await navigateTo({ name: 'NewLook' });

    expect(await screen.findByText('0 of 5 photos')).toBeOnTheScreen();
    expect(getRequests('POST /media', 'POST /looks')).toHaveLength(1);
  });
});

describe('after a failure', () => {
  it('publishes on Retry once the connection returns', async () => {
    await renderTagging();
    await setOnline(false);
    await pressButton('Publish');
    await screen.findByText(/Publishing needs a connection/);

    await setOnline(true);
    await pressButton('Retry');

    await waitForOwnLook();
    expect(looks.size).toBe(1);
  });

  it('names the daily limit', async () => {
    await renderTagging();
    failNextRequest('POST /looks', { status: 429, code: 'look_limit_reached' });

    await pressButton('Publish');

    expect(await screen.findByText(/20 looks in the past day/)).toBeOnTheScreen();
  });

  it('uploads no photo again on Retry', async () => {
    await renderTagging(['1.jpg', '2.jpg']);
    failNextRequest('POST /looks', { status: 429, code: 'look_limit_reached' });
    await pressButton('Publish');

    await pressButton('Retry');

    await waitForOwnLook();
    expect(getUploadedUris()).toEqual(['1.jpg', '2.jpg']);
  });

  it('uploads expired photos again', async () => {
    await renderTagging(['1.jpg']);
    failNextRequest('POST /looks', { status: 409, code: 'media_expired' });

    await pressButton('Publish');

    await waitForOwnLook();
    expect(getUploadedUris()).toEqual(['1.jpg', '1.jpg']);
  });

  it('publishes under a new id when its id belongs to a deleted look', async () => {
    await renderTagging();
    failNextRequest('POST /looks', { status: 404, code: 'not_found' });

    await pressButton('Publish');

    await waitForOwnLook();
    const [firstRequest, secondRequest] = getRequests('POST /looks');
    expect(secondRequest.body.id).not.toBe(firstRequest.body.id);
  });

  it('names a photo that the API refuses', async () => {
    await renderTagging(['1.jpg', '2.jpg']);
    failNextRequest('POST /media', { status: 400, code: 'image_corrupt' });

    await pressButton('Publish');

    expect(await screen.findByText("Photo 1 of 2 can't be used")).toBeOnTheScreen();
    expect(screen.getByText(/That photo is damaged/)).toBeOnTheScreen();
  });

  it('publishes the other photos after one whose file is missing is removed', async () => {
    await renderTagging(['1.jpg', '2.jpg', '3.jpg']);
    storedFiles.delete([...storedFiles.keys()][1]);
    await pressButton('Publish');
    await screen.findByText('Photo 2 of 3 is no longer on this phone');

    await pressButton('Remove that photo');
    await pressButton('Publish');

    await waitForOwnLook();
    expect(getUploadedUris()).toEqual(['1.jpg', '3.jpg']);
  });

  it('returns to the first step when the only photo is removed', async () => {
    await renderTagging();
    storedFiles.clear();
    await pressButton('Publish');

    await pressButton('Remove that photo');

    expect(await screen.findByText('0 of 5 photos')).toBeOnTheScreen();
  });

  it('names a tag that the API refuses', async () => {
    await renderTagging();
    await addTag('Knot tee');
    failNextRequest('POST /looks', {
      status: 400,
      code: 'invalid_input',
      fields: { 'photos.0.tags.0.url': 'Enter a valid link' },
    });

    await pressButton('Publish');

    expect(await screen.findByText('Knot tee, on photo 1: Enter a valid link')).toBeOnTheScreen();
  });
});
