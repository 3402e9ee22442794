import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addLook, addUser } from '../api/records';
import { failRequests, pauseRequests } from '../api/requests';
import { navigateTo, renderApp } from '../support/renderApp';

// React throws when it renders an object as text.
function addMalformedLook() {
  return Object.assign(addLook(), { caption: {} });
}

async function renderMalformedFeed() {
  const look = addMalformedLook();
  const resumeFeed = pauseRequests('GET /feed');
  await renderApp({ user: addUser() });
  resumeFeed();
  return look;
}

async function pressRestart() {
  await userEvent.press(await screen.findByRole('button', { name: 'Restart Swingtag' }));
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('replaces the app after a render error', async () => {
  await renderMalformedFeed();

  expect(
    await screen.findByText('Your votes and drafts are safe on this phone.'),
  ).toBeOnTheScreen();
});

it('discards the cached card that caused the error', async () => {
  const look = await renderMalformedFeed();
  await screen.findByText('Something went wrong');
  look.caption = 'Trench weather';

  await pressRestart();

  expect(await screen.findByText('Trench weather')).toBeOnTheScreen();
});

it('keeps a queued vote', async () => {
  const look = addLook();
  const restoreVotes = failRequests('POST /looks/{id}/vote');
  await renderApp({ user: addUser() });
  await screen.findByText(look.caption);
  await userEvent.press(screen.getByRole('button', { name: 'THING' }));
  await navigateTo({ name: 'LookDetail', params: { lookId: addMalformedLook().id } });
  await screen.findByText('Something went wrong');
  restoreVotes();

  await pressRestart();

  await waitFor(() => expect(look.viewerVote).toBe('thing'));
});
