import { act, screen, waitFor } from '@testing-library/react-native';

import {
  addDraftPhoto,
  moveDraftPhoto,
  removeDraftPhoto,
  useLookDraftStore,
} from '../../src/stores/lookDraftStore';
import { addLook, looks, media, users } from '../api/records';
import { failNextRequest, failRequests, getRequests } from '../api/requests';
import { pressButton } from '../support/actions';
import {
  addTag,
  DRAFT_PHOTO,
  getUploadedUris,
  renderTagging,
  waitForOwnLook,
} from '../support/createLook';
import { buildPhoto } from '../support/factories';
import { restartApp } from '../support/renderApp';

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
