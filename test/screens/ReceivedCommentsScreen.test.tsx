import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addLook, addUser } from '../api/records';
import { getRequests } from '../api/requests';
import { addComment } from '../api/routes/comments';
import { pressButton } from '../support/actions';
import { sendComment, typeComment } from '../support/comments';
import { waitForIdleNetwork } from '../support/realtime';
import { getCurrentRoute, renderApp, restartApp } from '../support/renderApp';

async function renderReceivedComment() {
  const user = addUser();
  addComment(addLook({ creator: user }), { body: 'True to size?' });
  await renderApp({ user, route: { name: 'ReceivedComments' } });
  return screen.findByRole('button', { name: /True to size/ });
}

async function waitUntilMarkedRead() {
  await waitFor(() => expect(getRequests('POST /me/received-comments/read')).not.toEqual([]));
  await waitForIdleNetwork();
}

it('marks the listed comments as read', async () => {
  await renderReceivedComment();

  await waitFor(() => expect(getRequests('POST /me/received-comments/read')).not.toEqual([]));
});

it("opens the look's comments, ready to reply", async () => {
  await userEvent.press(await renderReceivedComment());

  expect(await screen.findByRole('button', { name: 'Cancel reply' })).toBeOnTheScreen();
});

it('keeps the unread dots after a reply', async () => {
  const row = await renderReceivedComment();
  await waitUntilMarkedRead();
  const requestCount = getRequests('GET /me/received-comments').length;

  await userEvent.press(row);
  await sendComment('It runs big');
  await waitFor(() =>
    expect(getRequests('GET /me/received-comments').length).toBeGreaterThan(requestCount),
  );
  await waitForIdleNetwork();
  await pressButton('Close');

  expect(await screen.findByLabelText('Unread')).toBeOnTheScreen();
});

it('shows no unread dots on the next visit', async () => {
  await renderReceivedComment();
  await waitUntilMarkedRead();

  await restartApp({ route: { name: 'ReceivedComments' } });

  await screen.findByText('True to size?');
  await waitForIdleNetwork();
  expect(screen.queryByLabelText('Unread')).toBeNull();
});

it('opens the look from its thumbnail', async () => {
  await renderReceivedComment();

  await pressButton('Open the look');

  expect(getCurrentRoute()?.name).toBe('LookDetail');
});

describe('with two comments on one look', () => {
  beforeEach(async () => {
    const user = addUser();
    const look = addLook({ creator: user });
    addComment(look, { author: addUser({ handle: 'ada' }), body: 'Older question' });
    addComment(look, { body: 'Newer question' });
    await renderApp({ user, route: { name: 'ReceivedComments' } });
    await pressButton(/Older question/);
  });

  it('lists the opened comment first', async () => {
    await screen.findByText('2 comments');

    const bodies = screen.getAllByText(/question$/).map(({ children }) => children[0]);
    expect(bodies.slice(0, 2)).toEqual(['Older question', 'Newer question']);
  });

  it('keeps the recipient of an unfinished reply when the other comment is opened', async () => {
    await typeComment('They are a 38');
    await pressButton('Close');

    await pressButton(/Newer question/);

    expect(await screen.findByText('Replying to @ada')).toBeOnTheScreen();
  });
});
