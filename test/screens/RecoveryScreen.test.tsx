import { screen, waitFor } from '@testing-library/react-native';

import { addLook, addUser } from '../api/records';
import { failRequests, pauseRequests } from '../api/requests';
import { pressButton } from '../support/actions';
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

  await pressButton('Restart Swingtag');

  expect(await screen.findByText('Trench weather')).toBeOnTheScreen();
});

it('keeps a queued vote', async () => {
  const look = addLook();
  const restoreVotes = failRequests('POST /looks/{id}/vote');
  await renderApp({ user: addUser() });
  await screen.findByText(look.caption);
  await pressButton('THING');
  await navigateTo({ name: 'LookDetail', params: { lookId: addMalformedLook().id } });
  await screen.findByText('Something went wrong');
  restoreVotes();

  await pressButton('Restart Swingtag');

  await waitFor(() => expect(look.viewerVote).toBe('thing'));
});
