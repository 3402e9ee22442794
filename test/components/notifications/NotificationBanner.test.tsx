import { act, screen, userEvent } from '@testing-library/react-native';

import { signOut } from '../../../src/stores/sessionStore';
import type { PushPayload } from '../../../src/types/socketEvents';
import { addLook, addUser } from '../../api/records';
import { addComment } from '../../api/routes/comments';
import { addConversation } from '../../api/routes/messages';
import { getUserSummary, type TestUser } from '../../support/factories';
import { emitToUser } from '../../support/realtime';
import { getCurrentRoute, renderApp } from '../../support/renderApp';

const BANNER_TEXT = 'Love the coat';

async function emitNotification(user: TestUser, target: PushPayload['target']) {
  const actor = getUserSummary(addUser());
  await emitToUser(user, 'notification:new', { title: '@lena', body: BANNER_TEXT, actor, target });
  return actor;
}

it('opens the conversation of a message', async () => {
  const user = addUser();
  const { id: conversationId } = addConversation(user);
  await renderApp({ user });
  await emitNotification(user, { kind: 'message', conversationId });

  await userEvent.press(screen.getByText(BANNER_TEXT));

  expect(getCurrentRoute()).toMatchObject({ name: 'Conversation', params: { conversationId } });
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

it('opens a comment, ready to reply', async () => {
  const user = addUser();
  const { id: commentId, lookId } = addComment(addLook({ creator: user }));
  await renderApp({ user });
  await emitNotification(user, { kind: 'comment', lookId, commentId });

  await userEvent.press(screen.getByText(BANNER_TEXT));

  expect(await screen.findByRole('button', { name: 'Cancel reply' })).toBeOnTheScreen();
});

it("opens a new follower's profile", async () => {
  const user = addUser();
  await renderApp({ user });
  const follower = await emitNotification(user, { kind: 'follower' });

  await userEvent.press(screen.getByText(BANNER_TEXT));

  expect(getCurrentRoute()).toMatchObject({ name: 'UserProfile', params: { userId: follower.id } });
});

it('shows for every conversation except the one in view', async () => {
  const user = addUser();
  const { id: conversationId } = addConversation(user);
  await renderApp({ user, route: { name: 'Conversation', params: { conversationId } } });

  await emitNotification(user, { kind: 'message', conversationId });
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();

  await emitNotification(user, { kind: 'message', conversationId: addConversation(user).id });
  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

it('disappears on sign-out', async () => {
  const user = addUser();
  await renderApp({ user });
  await emitNotification(user, { kind: 'follower' });
  await screen.findByText(BANNER_TEXT);

  await act(signOut);

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

it('does not show for a comment on the look that is open', async () => {
  const user = addUser();
  const { id: commentId, lookId } = addComment(addLook({ creator: user }));
  await renderApp({ user, route: { name: 'LookDetail', params: { lookId } } });
  await screen.findByLabelText('Write a comment');

  await emitNotification(user, { kind: 'comment', lookId, commentId });

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});
