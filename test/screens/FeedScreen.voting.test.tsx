import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { State } from 'react-native-gesture-handler';

import { useQueueStore } from '../../src/stores/queueStore';
import { removeUserContent } from '../../src/stores/safety';
import { addLook } from '../api/records';
import { getRequests, pauseRequests } from '../api/requests';
import { pressButton } from '../support/actions';
import {
  addLooks,
  EMPTY_FEED_TITLE,
  findLookPhoto,
  getSentVotes,
  LEFT_SWIPE,
  renderFeed,
  RIGHT_SWIPE,
  swipeCard,
} from '../support/feed';
import { navigateTo } from '../support/renderApp';

describe('voting', () => {
  it.each([
    ['thing', 'a drag to the right', RIGHT_SWIPE],
    ['nothing', 'a drag to the left', LEFT_SWIPE],
    ['thing', 'a short flick to the right', { translationX: 40, velocityX: 1_200 }],
    ['thing', 'a drag that activates late', { activationX: 130, translationX: 30 }],
  ])('votes %s on %s', async (value, _description, drag) => {
    const look = addLook();
    await renderFeed(look);

    await swipeCard(look, drag);

    await waitFor(() => expect(getSentVotes()).toEqual([[look.id, value]]));
  });

  it.each([
    ['a short, slow drag', { translationX: 60 }],
    ['a drag that the system cancels', { ...RIGHT_SWIPE, state: State.CANCELLED }],
  ])('keeps the card after %s', async (_description, drag) => {
    const look = addLook();
    await renderFeed(look);

    await swipeCard(look, drag);

    expect(await findLookPhoto(look)).toBeOnTheScreen();
    expect(useQueueStore.getState().nextSequenceNumber).toBe(1);
  });

  it.each(['thing', 'nothing'])('votes %s with its button', async (value) => {
    const look = addLook();
    await renderFeed(look);

    await pressButton(value.toUpperCase());

    await waitFor(() => expect(getSentVotes()).toEqual([[look.id, value]]));
  });

  it('votes with a screen-reader action', async () => {
    const look = addLook();
    await renderFeed(look);

    fireEvent(await findLookPhoto(look), 'accessibilityAction', {
      nativeEvent: { actionName: 'nothing' },
    });

    await waitFor(() => expect(getSentVotes()).toEqual([[look.id, 'nothing']]));
  });

  it('triggers one haptic impact per vote', async () => {
    const look = addLook();
    await renderFeed(look);

    await swipeCard(look);

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  it('shows the next card before the server has responded', async () => {
    const [firstLook, secondLook] = addLooks(2);
    await renderFeed(firstLook);
    pauseRequests('POST /looks/{id}/vote');

    await swipeCard(firstLook);

    expect(await findLookPhoto(secondLook)).toBeOnTheScreen();
  });

  it('votes once on each look, in order, when swiping across several pages', async () => {
    const looks = addLooks(24);
    const expectedVotes = looks.map((look, index) => [look.id, index % 3 ? 'thing' : 'nothing']);
    await renderFeed(looks[0]);

    for (const [index, look] of looks.entries()) {
      await swipeCard(look, index % 3 ? RIGHT_SWIPE : LEFT_SWIPE);
    }

    await screen.findByText(EMPTY_FEED_TITLE);
    await waitFor(() => expect(getSentVotes()).toEqual(expectedVotes));
  }, 120_000);

  it('exposes only the top card to screen readers', async () => {
    const [topLook] = addLooks(3);

    await renderFeed(topLook);

    expect(screen.getAllByLabelText(/^Look by/)).toHaveLength(1);
  });

  it('removes the first-use hint after a vote', async () => {
    const [topLook] = addLooks(2);
    await renderFeed(topLook);
    const hint = screen.getByText('Right is THING, left is NOTHING');

    await swipeCard(topLook);

    expect(hint).not.toBeOnTheScreen();
  });
});

describe('Undo', () => {
  it.each([
    ['80% THING', { thingCount: 3, nothingCount: 1 }],
    ['New', { thingCount: 2, nothingCount: 1 }],
  ])("shows %s for %j plus the viewer's THING", async (result, counts) => {
    const look = addLook(counts);
    await renderFeed(look);

    await swipeCard(look);

    expect(await screen.findByLabelText(`Undo. Last look: ${result}`)).toBeOnTheScreen();
  });

  it('returns the last card from the empty state and withdraws its vote', async () => {
    const look = addLook();
    await renderFeed(look);
    await swipeCard(look);
    await screen.findByText(EMPTY_FEED_TITLE);

    await pressButton(/^Undo/);

    expect(await findLookPhoto(look)).toBeOnTheScreen();
    await waitFor(() => expect(getRequests('DELETE /looks/{id}/vote')).toHaveLength(1));
  });

  it('accepts the opposite vote on the returned card', async () => {
    const look = addLook();
    await renderFeed(look);
    await swipeCard(look, RIGHT_SWIPE);
    await pressButton(/^Undo\./);

    await swipeCard(look, LEFT_SWIPE);

    await waitFor(() => expect(look).toMatchObject({ thingCount: 0, nothingCount: 1 }));
  });

  it("is disabled when the last look's creator is blocked", async () => {
    const [topLook] = addLooks(2);
    await renderFeed(topLook);
    await swipeCard(topLook);

    await act(() => removeUserContent(topLook.creator.id));

    expect(await screen.findByLabelText('Undo')).toBeDisabled();
  });

  it('is disabled when the user leaves the feed', async () => {
    const [topLook] = addLooks(2);
    await renderFeed(topLook);
    await swipeCard(topLook);

    await navigateTo({ name: 'Tabs', params: { screen: 'OwnProfile' } });
    await navigateTo({ name: 'Tabs', params: { screen: 'Feed' } });

    expect(await screen.findByLabelText('Undo')).toBeDisabled();
  });
});
