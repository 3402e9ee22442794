import { act, screen, waitFor } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/components/common/tabRole';
import { enqueueAction, useQueueStore } from '../../src/stores/queueStore';
import type { QueuedAction } from '../../src/utils/queuedActions';
import { addLook, addUser } from '../api/records';
import { failNextRequest, pauseRequests } from '../api/requests';
import { addCollection } from '../api/routes/social';
import { pressButton, pressControl } from '../support/actions';
import { findLookPhoto, renderFeed, swipeCard } from '../support/feed';
import { navigateTo, renderApp } from '../support/renderApp';

async function sendAction(action: QueuedAction) {
  await act(async () => enqueueAction(action));
  await waitFor(() => expect(useQueueStore.getState().entries).toEqual([]));
}

describe('a queued vote', () => {
  it("counts in the creator's score", async () => {
    const look = addLook({ creator: addUser({ thingScore: 41 }) });
    await renderFeed(look);
    pauseRequests('POST /looks/{id}/vote');
    await swipeCard(look);

    await navigateTo({ name: 'UserProfile', params: { userId: look.creator.id } });

    expect(await screen.findByText('42')).toBeOnTheScreen();
  });

  it('lists its look in My THINGs', async () => {
    const look = addLook({ caption: 'Swiped look' });
    await renderFeed(look);
    pauseRequests('POST /looks/{id}/vote');
    await swipeCard(look);

    await navigateTo({ name: 'ThingLooks' });

    expect(await screen.findByLabelText(/1 THING · Swiped look/)).toBeOnTheScreen();
  });
});

describe('an accepted action, before its refetch', () => {
  it('keeps an unsaved look out of the collection', async () => {
    const collectionId = addCollection('Summer').id;
    const look = addLook({ viewerVote: 'thing', viewerCollectionIds: [collectionId] });
    await renderApp({ user: addUser(), route: { name: 'Collection', params: { collectionId } } });
    await screen.findByLabelText(/^Look by/);
    pauseRequests('GET /collections/{id}/looks');

    await sendAction({ type: 'save', lookId: look.id, collectionId, isSaved: false });

    expect(screen.queryByLabelText(/^Look by/)).not.toBeOnTheScreen();
  });

  it('keeps the top Following card through a follow', async () => {
    const look = addLook({ creator: addUser({ isFollowing: true }) });
    await renderFeed(look);
    await pressControl(TAB_ROLE, 'Following');
    const photo = await findLookPhoto(look);
    pauseRequests('GET /feed');

    await sendAction({ type: 'follow', userId: addUser().id, isFollowing: true });

    expect(photo).toBeOnTheScreen();
  });
});

it('removes the returned card when its Undo is refused', async () => {
  const look = addLook();
  await renderFeed(look);
  failNextRequest('DELETE /looks/{id}/vote', { status: 409, code: 'vote_withdrawal_expired' });
  await swipeCard(look);

  await pressButton(/^Undo/);

  expect(await screen.findByText(/^Undo didn't go through/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Look by/)).not.toBeOnTheScreen();
});
