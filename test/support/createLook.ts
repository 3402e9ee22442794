import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addUser } from '../api/records';
import { getRequests } from '../api/requests';
import { fillField, pressButton } from './actions';
import { setPickedPhotos } from './mocks/expoImagePicker';
import { renderApp } from './renderApp';

export const DRAFT_PHOTO = { uri: 'draft.jpg', width: 1200, height: 1600 };

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(label, text);
  }
}

export async function fireGesture(testId: string, event: object) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), [event, event, event]));
}

export async function renderNewLook(...photoUris: string[]) {
  await renderApp({ user: addUser(), route: { name: 'NewLook' } });
  if (photoUris.length === 0) return;
  setPickedPhotos(...photoUris.map((uri) => ({ uri })));
  await pressButton('Gallery');
  await screen.findByText(`${photoUris.length} of 5 photos`);
}

export async function renderTagging(photoUris = ['first.jpg']) {
  await renderNewLook(...photoUris);
  await pressButton('Next: tag products');
}

export async function addTag(name: string, textByLabel?: Record<string, string>) {
  await pressButton('Tag a product');
  await fillFields({ Link: 'https://shop.example/product', 'Product name': name, ...textByLabel });
  await pressButton('Add tag');
}

export async function waitForOwnLook() {
  await screen.findByRole('button', { name: 'Edit or delete look' });
}

/** Returns the source URI of each photo that reached the API, failed requests included. */
export function getUploadedUris() {
  return getRequests('POST /media').map(({ body }) => body.file);
}
