import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/components/common/tabRole';
import { addLook, addUser } from '../api/records';
import { addComment, comments } from '../api/routes/comments';
import { addConversation, addMessage, messages } from '../api/routes/messages';
import { fillField, pressButton } from '../support/actions';
import { setAppState } from '../support/mocks/appState';
import { emitToUser, waitForIdleNetwork } from '../support/realtime';
import { navigateTo, renderApp } from '../support/renderApp';

const route = { name: 'Tabs', params: { screen: 'Messages' } } as const;

async function renderEmptyInbox() {
  const user = addUser();
  await renderApp({ user, route });
  await screen.findByText('No messages yet');
  await waitForIdleNetwork();
  return user;
}

it('previews the last message of each conversation', async () => {
  const user = addUser();
  addMessage(addConversation(user), { kind: 'voice', body: null, durationSec: 14 });
  addMessage(addConversation(user), { kind: 'look', body: null });
  addMessage(addConversation(user), { senderId: user.id, body: 'The second\none' });

  await renderApp({ user, route });

  expect(await screen.findByText('Voice message · 0:14')).toBeOnTheScreen();
  expect(screen.getByText('Shared a look')).toBeOnTheScreen();
  expect(screen.getByText('You: The second one')).toBeOnTheScreen();
});

it('marks only a conversation with a received message as unread', async () => {
  const user = addUser();
  addMessage(addConversation(user));
  addMessage(addConversation(user));
  addMessage(addConversation(user), { senderId: user.id });

  await renderApp({ user, route });

  await screen.findByText(/^You:/);
  expect(screen.getAllByLabelText('Unread')).toHaveLength(2);
});

it('updates the list and the tab badge when a message arrives', async () => {
  const user = await renderEmptyInbox();

  await emitToUser(user, 'message:new', addMessage(addConversation(user), { body: 'Hello' }));

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
  expect(await screen.findByRole(TAB_ROLE, { name: 'Messages, 1 unread' })).toBeOnTheScreen();
});

it('fetches missed messages when the app returns to the foreground', async () => {
  const user = await renderEmptyInbox();
  await setAppState('background');
  addMessage(addConversation(user), { body: 'Hello' });

  await setAppState('active');

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});

it('previews a new comment and counts it in the tab badge', async () => {
  const user = await renderEmptyInbox();
  const author = addUser({ handle: 'june_k' });
  const comment = addComment(addLook({ creator: user }), { author, body: 'True to size?' });

  await emitToUser(user, 'comment:new', comment);

  expect(await screen.findByText('@june_k: True to size?')).toBeOnTheScreen();
  expect(await screen.findByRole(TAB_ROLE, { name: 'Messages, 1 unread' })).toBeOnTheScreen();
});

it.each([
  ['is shown again', () => navigateTo({ name: 'NewMessage' }).then(() => pressButton('Back'))],
  ['is pulled to refresh', async () => fireEvent(screen.UNSAFE_getByType(FlashList), 'refresh')],
])('clears the badge of removed content when it %s', async (_description, refreshScreen) => {
  const user = addUser();
  addMessage(addConversation(user));
  addComment(addLook({ creator: user }));
  await renderApp({ user, route });
  await screen.findByRole(TAB_ROLE, { name: 'Messages, 2 unread' });
  await waitForIdleNetwork();
  messages.clear();
  comments.clear();

  await refreshScreen();

  expect(await screen.findByText('Feedback on your looks')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByRole(TAB_ROLE, { name: /unread/ })).toBeNull());
});

it('starts a conversation from New message', async () => {
  addUser({ handle: 'lena_edit' });
  await renderEmptyInbox();

  await pressButton('New message');
  await fillField('Search people', 'lena');
  await pressButton(/@lena_edit/);

  expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
});
