import { act, screen, waitFor } from '@testing-library/react-native';

import {
  addDraftPhoto,
  moveDraftPhoto,
  removeDraftPhoto,
  useLookDraftStore,
} from '../../src/stores/lookDraftStore';
import { startSession } from '../../src/stores/sessionStore';
import { addLook, addSession, addUser, looks, media, users } from '../api/records';
import { failNextRequest, failRequests, getRequests, pauseRequests } from '../api/requests';
import { pressButton } from '../support/actions';
import {
  addTag,
  DRAFT_PHOTO,
  getUploadedUris,
  renderTagging,
  waitForOwnLook,
} from '../support/createLook';
import { storedFiles } from '../support/deviceServices';
import { buildPhoto } from '../support/factories';
import { getCurrentRoute, navigateTo, restartApp, setOnline } from '../support/renderApp';

it('replaces the Create screens with the new look and deletes the draft', async () => {
  await renderTagging();

  await pressButton('Publish');
  await waitForOwnLook();
  await pressButton('Back');

  expect(getCurrentRoute()?.name).toBe('Feed');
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

  it('shows the share of the photos that is sent', async () => {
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
  it('says offline that publishing needs a connection, and publishes on Retry', async () => {
    await renderTagging();
    await setOnline(false);
    await pressButton('Publish');
    expect(await screen.findByText(/Publishing needs a connection/)).toBeOnTheScreen();

    await setOnline(true);
    await pressButton('Retry');

    await waitForOwnLook();
    expect(looks.size).toBe(1);
  });

  it('names the daily limit, and uploads nothing again on Retry', async () => {
    await renderTagging(['1.jpg', '2.jpg']);
    failNextRequest('POST /looks', { status: 429, code: 'look_limit_reached' });
    await pressButton('Publish');
    expect(await screen.findByText(/20 looks in the past day/)).toBeOnTheScreen();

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

  it('names a photo whose file is missing, and publishes the rest once it is removed', async () => {
    await renderTagging(['1.jpg', '2.jpg', '3.jpg']);
    storedFiles.delete([...storedFiles.keys()][1]);
    await pressButton('Publish');
    expect(await screen.findByText('Photo 2 of 3 is no longer on this phone')).toBeOnTheScreen();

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

describe('after a publish request with no response', () => {
  async function publishWithUnknownOutcome() {
    await renderTagging();
    failNextRequest('POST /looks', 'response_lost');
    const restoreChecks = failRequests('GET /looks/{id}', 'connection_dropped');
    await pressButton('Publish');
    await screen.findByText("We can't tell yet if your look is live");
    return restoreChecks;
  }

  it('offers no editing until the outcome is known', async () => {
    await publishWithUnknownOutcome();

    await restartApp({ route: { name: 'NewLook' } });

    expect(await screen.findByText("We can't tell yet if your look is live")).toBeOnTheScreen();
    expect(screen.queryByLabelText('Caption')).toBeNull();
  });

  it('finds the published look after a restart', async () => {
    const restoreChecks = await publishWithUnknownOutcome();
    restoreChecks();

    await restartApp({ route: { name: 'NewLook' } });

    await waitForOwnLook();
    expect(getRequests('POST /looks')).toHaveLength(1);
  });

  it('publishes once on Retry', async () => {
    await publishWithUnknownOutcome();

    await pressButton('Retry');

    await waitForOwnLook();
    expect(looks.size).toBe(1);
  });
});

describe('when the first request completes after the check', () => {
  beforeEach(async () => {
    await renderTagging(['1.jpg', '2.jpg']);
    failNextRequest('POST /looks', 'connection_dropped');
    await pressButton('Publish');
    await screen.findByText("Your look wasn't published");
    const [{ body }] = getRequests('POST /looks');
    addLook({
      id: body.id,
      creator: users.getAll()[0],
      photos: body.photos.map(({ mediaId }) => buildPhoto({ id: mediaId })),
    });
  });

  it('keeps later tag edits', async () => {
    await addTag('Knot tee');
    await pressButton('Retry');

    await waitForOwnLook();
    expect(looks.getAll()).toMatchObject([
      { photos: [{ tags: [{ name: 'Knot tee' }] }, { tags: [] }] },
    ]);
    expect(getRequests('DELETE /looks/{id}')).toEqual([]);
  });

  it.each([
    ['removed', () => removeDraftPhoto(useLookDraftStore.getState().photos[0]), ['2.jpg']],
    ['added', () => addDraftPhoto(DRAFT_PHOTO), ['1.jpg', '2.jpg', DRAFT_PHOTO.uri]],
    ['moved', () => moveDraftPhoto(1, 0), ['2.jpg', '1.jpg']],
  ])('replaces the look after a photo was %s', async (_description, editPhotos, expectedUris) => {
    await act(async () => editPhotos());

    await pressButton('Retry');

    await waitForOwnLook();
    expect(getUploadedUris().slice(-expectedUris.length)).toEqual(expectedUris);
    const expectedPhotos = media
      .getAll()
      .slice(-expectedUris.length)
      .map(({ id }) => ({ id }));
    expect(looks.getAll()).toMatchObject([{ photos: expectedPhotos }]);
  });

  it('keeps the draft when the outdated look cannot be deleted', async () => {
    await act(async () => moveDraftPhoto(1, 0));
    failNextRequest('DELETE /looks/{id}');

    await pressButton('Retry');

    await waitFor(() => expect(getRequests('DELETE /looks/{id}')).toHaveLength(1));
    await screen.findByText("Your look wasn't published");
    expect(useLookDraftStore.getState().photos).toHaveLength(2);
  });
});
