import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Look } from '../../src/types/api.generated';
import { addLook, addUser } from '../api/records';
import { getRequests } from '../api/requests';
import { renderApp } from './renderApp';

export const EMPTY_FEED_TITLE = "You've seen everything new";
export const RIGHT_SWIPE = { translationX: 200 };
export const LEFT_SWIPE = { translationX: -200 };

type Drag = { translationX: number; activationX?: number; velocityX?: number; state?: State };

export function addLooks(lookCount: number): Look[] {
  return Array.from({ length: lookCount }, () => addLook());
}

/** Waits until the look is the top card or fills Look detail. Covered cards are not accessible. */
export function findLookPhoto(look: Look) {
  return screen.findByLabelText(new RegExp(`^Look by @${look.creator.handle},`));
}

export async function renderFeed(topLook: Look, user = addUser()) {
  await renderApp({ user });
  await findLookPhoto(topLook);
}

export async function fireDrag(gestureTestId: string, drag: Drag) {
  const { state = State.END, activationX = 0, ...event } = drag;
  await act(async () =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, absoluteX: activationX },
      { state: State.ACTIVE, ...event },
      { state, velocityX: 0, ...event },
    ]),
  );
}

export async function swipeCard(look: Look, drag: Drag = RIGHT_SWIPE) {
  await findLookPhoto(look);
  await fireDrag(`swipe-${look.id}`, drag);
}

export function getSentVotes() {
  return getRequests('POST /looks/{id}/vote').map(({ params, body }) => [params.id, body.value]);
}
