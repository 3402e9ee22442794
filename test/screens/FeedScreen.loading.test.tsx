import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { useFeedLoaderStore } from '../../src/stores/feedLoader';
import { useFeedStore } from '../../src/stores/feedStore';
import { addLook, addUser, looks, userIdsByToken } from '../api/records';
import { failNextRequest, failRequests, getRequests, pauseRequests } from '../api/requests';
import { getApiUrl } from '../api/server';
import { pressButton } from '../support/actions';
import { buildPhoto } from '../support/factories';
import {
  addLooks,
  EMPTY_FEED_TITLE,
  findLookPhoto,
  getSentVotes,
  LEFT_SWIPE,
  renderFeed,
  swipeCard,
} from '../support/feed';
import { renderApp, restartApp, setOnline, terminateApp } from '../support/renderApp';

describe('loading', () => {
  it('loads a newly published look on Refresh', async () => {
    await renderApp({ user: addUser() });
    await screen.findByText(EMPTY_FEED_TITLE);
    const look = addLook();

    await pressButton('Refresh');

    expect(await findLookPhoto(look)).toBeOnTheScreen();
  });

  it('recovers from a server error on Retry', async () => {
    const look = addLook();
    const restoreRequests = failRequests('GET /feed');
    await renderApp({ user: addUser() });
    await screen.findByText("This didn't load");
    restoreRequests();

    await pressButton('Retry');

    expect(await findLookPhoto(look)).toBeOnTheScreen();
  });

  it('prefetches every photo of a card that is not mounted yet', async () => {
    const [topLook] = addLooks(5);
    const secondPhoto = buildPhoto();
    addLook({ photos: [buildPhoto(), secondPhoto] });

    await renderFeed(topLook);

    expect(Image.prefetch).toHaveBeenCalledWith(getApiUrl() + secondPhoto.url, 'disk');
  });

  it('drops cached cards whose looks were deleted while the app was closed', async () => {
    const [firstLook, secondLook, thirdLook] = addLooks(3);
    await renderFeed(firstLook);
    await terminateApp();
    looks.delete(firstLook.id);
    looks.delete(secondLook.id);

    await renderApp();

    expect(await findLookPhoto(thirdLook)).toBeOnTheScreen();
  });

  it('loads a look that is published after the last page was reached', async () => {
    const [firstLook, secondLook] = addLooks(2);
    await renderFeed(firstLook);
    await waitFor(() => expect(useFeedLoaderStore.getState().for_you.status).toBe('exhausted'));
    const newLook = addLook();

    await swipeCard(firstLook);
    await waitFor(() => expect(useFeedStore.getState().for_you).toContainEqual(newLook));
    await swipeCard(secondLook);

    expect(await findLookPhoto(newLook)).toBeOnTheScreen();
  });

  it('requests as many cards as a refresh replaces', async () => {
    const [topLook] = addLooks(20);
    await renderFeed(topLook);
    await waitFor(() => expect(useFeedStore.getState().for_you).toHaveLength(20));

    await restartApp();

    await waitFor(() => expect(getRequests('GET /feed').at(-1).query.limit).toBe('19'));
  });

  it('keeps a look with a queued vote out of the other mode', async () => {
    const look = addLook({ creator: addUser({ isFollowing: true }) });
    await renderFeed(look, addUser({ followingCount: 1 }));
    pauseRequests('POST /looks/{id}/vote');
    await swipeCard(look);

    await userEvent.press(screen.getByText('Following'));

    expect(await screen.findByLabelText('Find more creators')).toBeOnTheScreen();
  });

  it('offers to find creators when the viewer follows nobody', async () => {
    await renderApp({ user: addUser() });

    await userEvent.press(screen.getByText('Following'));

    expect(await screen.findByLabelText('Find creators')).toBeOnTheScreen();
  });

  it('does not restore the card of a refused vote', async () => {
    const look = addLook();
    await renderFeed(look);
    failNextRequest('POST /looks/{id}/vote', { status: 403, code: 'forbidden' });
    await swipeCard(look);
    await screen.findByText(/A vote didn't go through/);

    await pressButton('Refresh');

    expect(await screen.findByText(EMPTY_FEED_TITLE)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('counts the votes that will send later', async () => {
    const [firstLook, secondLook] = addLooks(3);
    await renderFeed(firstLook);
    await setOnline(false);

    await swipeCard(firstLook);
    await swipeCard(secondLook);

    expect(await screen.findByText('Offline. 2 votes will send later.')).toBeOnTheScreen();
  });

  it('says that it is offline when the cached cards run out', async () => {
    const look = addLook();
    await renderFeed(look);
    await setOnline(false);

    await swipeCard(look);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_FEED_TITLE)).not.toBeOnTheScreen();
  });

  it('shows the remaining cached cards after an offline launch', async () => {
    const [firstLook, secondLook] = addLooks(2);
    await renderFeed(firstLook);
    await setOnline(false);
    await swipeCard(firstLook);

    await restartApp();

    expect(await findLookPhoto(secondLook)).toBeOnTheScreen();
  });

  it('sends the votes of a killed app in order after reconnecting', async () => {
    const [firstLook, secondLook] = addLooks(2);
    await renderFeed(firstLook);
    await setOnline(false);
    await swipeCard(firstLook);
    await swipeCard(secondLook, LEFT_SWIPE);
    await restartApp();

    await setOnline(true);

    await waitFor(() =>
      expect(getSentVotes()).toEqual([
        [firstLook.id, 'thing'],
        [secondLook.id, 'nothing'],
      ]),
    );
  });

  it('repeats the queue id and the sequence number after a lost response', async () => {
    const look = addLook();
    await renderFeed(look);
    failNextRequest('POST /looks/{id}/vote', 'response_lost');

    await swipeCard(look);

    await waitFor(() => expect(getSentVotes()).toHaveLength(2));
    const [firstAttempt, secondAttempt] = getRequests('POST /looks/{id}/vote');
    expect(secondAttempt.headers).toMatchObject({
      'x-queue-id': firstAttempt.headers['x-queue-id'],
      'x-sequence-number': '1',
    });
  });

  it('keeps a vote through an invalid session until the same user signs in again', async () => {
    const user = addUser();
    const look = addLook();
    await renderFeed(look, user);
    await setOnline(false);
    await swipeCard(look);
    userIdsByToken.clear();
    await setOnline(true);
    await screen.findByText(/You were signed out/);

    await restartApp({ user });

    await waitFor(() => expect(look.viewerVote).toBe('thing'));
  });
});
