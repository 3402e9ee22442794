import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import type { Message } from '../../src/types/api.generated';
import { addLook, addUser } from '../api/records';
import { failNextRequest, failRequests, getRequests, pauseRequests } from '../api/requests';
import { addConversation, addMessage, conversations, messages } from '../api/routes/messages';
import { isRoomJoined } from '../api/sockets';
import { fillField, pressButton, pressControl } from '../support/actions';
import { setAppState } from '../support/mocks/appState';
import { emitToUser, waitForIdleNetwork, waitForRoomJoin } from '../support/realtime';
import { getCurrentRoute, navigateTo, renderApp, setOnline } from '../support/renderApp';

const SEND_ROUTE = 'POST /conversations/{id}/messages';
const READ_ROUTE = 'POST /conversations/{id}/read';

async function renderConversation(...receivedMessages: Partial<Message>[]) {
  const user = addUser();
  const conversation = addConversation(user);
  receivedMessages.forEach((overrides) => addMessage(conversation, overrides));
  await renderApp({
    user,
    route: { name: 'Conversation', params: { conversationId: conversation.id } },
  });
  // Midnight can pass between adding a message and rendering its separator.
  await screen.findByText(receivedMessages.length ? /^(Today|Yesterday)/ : 'No messages yet');
  await waitForRoomJoin(`conversation:${conversation.id}`);
  await waitForIdleNetwork();
  return { user, conversation };
}

async function sendText(text: string) {
  await fillField('Write a message', text);
  await pressButton('Send');
}

describe('sending', () => {
  it('shows a message as sending and then as sent', async () => {
    await renderConversation();
    const resumeRequests = pauseRequests(SEND_ROUTE);

    await sendText('Love the coat');
    expect(await screen.findByText('Sending…')).toBeOnTheScreen();
    resumeRequests();

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(screen.getAllByText('Love the coat')).toHaveLength(1);
  });

  it('shows Seen when the other user has read it', async () => {
    const { user, conversation } = await renderConversation();
    await sendText('Love the coat');
    await screen.findByText('Sent');
    const readAt = messages.getAll()[0]!.createdAt;

    await emitToUser(user, 'message:read', {
      conversationId: conversation.id,
      readerId: conversation.user.id,
      readUntil: readAt,
      readAt,
    });

    expect(await screen.findByText('Seen')).toBeOnTheScreen();
  });

  it('retries a failed message under the same id', async () => {
    await renderConversation();
    failNextRequest(SEND_ROUTE, 'connection_dropped');
    await sendText('Love the coat');
    await screen.findByText(/needs a connection/);

    await pressButton('Retry');

    await screen.findByText('Sent');
    const [firstRequest, secondRequest] = getRequests(SEND_ROUTE);
    expect(secondRequest!.body).toEqual(firstRequest!.body);
  });

  it('closes the conversation when a message is refused because of a block', async () => {
    const { user, conversation } = await renderConversation({ body: 'Hello' });
    conversations.delete(conversation.id);

    await emitToUser(user, 'message:refused', { conversationId: conversation.id, messageId: 'id' });

    expect(await screen.findByText("This account isn't available")).toBeOnTheScreen();
    expect(screen.queryByText('Hello')).toBeNull();
  });

  it('has no composer for a deleted user', async () => {
    const user = addUser();
    const conversation = addConversation(user, addUser({ handle: 'deleted user' }));
    conversation.canSend = false;

    await renderApp({
      user,
      route: { name: 'Conversation', params: { conversationId: conversation.id } },
    });

    expect(await screen.findByText('deleted user')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write a message')).toBeNull();
  });
});

describe('receiving', () => {
  it('shows a live message and marks it as read', async () => {
    const { user, conversation } = await renderConversation();
    const message = addMessage(conversation, { body: 'Which size?' });

    await emitToUser(user, 'message:new', message);

    expect(await screen.findByText('Which size?')).toBeOnTheScreen();
    await waitFor(() => expect(message.readAt).not.toBeNull());
  });

  it('retries a read receipt that failed', async () => {
    const { user, conversation } = await renderConversation();
    const message = addMessage(conversation);
    failNextRequest(READ_ROUTE);

    await emitToUser(user, 'message:new', message);

    await waitFor(() => expect(message.readAt).not.toBeNull());
    expect(getRequests(READ_ROUTE)).toHaveLength(2);
  });

  it.each([
    ['the app is in the background', () => setAppState('background'), () => setAppState('active')],
    [
      'another screen covers it',
      () => navigateTo({ name: 'NewMessage' }),
      () => pressButton('Back'),
    ],
  ])('marks nothing as read while %s', async (_description, hideScreen, showScreen) => {
    const { user, conversation } = await renderConversation();
    await hideScreen();
    const message = addMessage(conversation);
    await emitToUser(user, 'message:new', message);
    await waitForIdleNetwork();
    expect(getRequests(READ_ROUTE)).toEqual([]);

    await showScreen();

    await waitFor(() => expect(message.readAt).not.toBeNull());
  });

  it('fetches the messages that it missed while offline, and rejoins the room', async () => {
    const { conversation } = await renderConversation({ body: 'Hello' });
    await setOnline(false);
    await waitFor(() => expect(isRoomJoined(`conversation:${conversation.id}`)).toBe(false));
    addMessage(conversation, { body: 'Still there?' });

    await setOnline(true);

    expect(await screen.findByText('Still there?')).toBeOnTheScreen();
    await waitForRoomJoin(`conversation:${conversation.id}`);
  });

  it('fetches the messages that it missed in the background', async () => {
    const { conversation } = await renderConversation();
    await setAppState('background');
    addMessage(conversation, { body: 'Still there?' });

    await setAppState('active');

    expect(await screen.findByText('Still there?')).toBeOnTheScreen();
  });

  it('offers Retry when the messages fail to load', async () => {
    const user = addUser();
    const { conversationId } = addMessage(addConversation(user), { body: 'Hello' });
    const restoreRequests = failRequests('GET /conversations/{id}/messages');
    await renderApp({ user, route: { name: 'Conversation', params: { conversationId } } });
    await screen.findByText("This didn't load");
    restoreRequests();

    await pressButton('Retry');

    expect(await screen.findByText('Hello')).toBeOnTheScreen();
  });
});

it('offers to report a sender who blocks the viewer', async () => {
  const { user, conversation } = await renderConversation({ body: 'Hello' });
  conversations.delete(conversation.id);
  await emitToUser(user, 'user:unavailable', { userId: conversation.user.id });

  await pressButton('Report');
  await pressControl('radio', /^Harassment/);
  await pressButton('Send report');

  await screen.findByText('Report sent. Thank you.');
  expect(getRequests('POST /reports')).toMatchObject([
    { body: { targetType: 'user', targetId: conversation.user.id } },
  ]);
});

describe('a received message', () => {
  it('opens Look detail from a shared look', async () => {
    const look = addLook({ caption: 'Red suit' });
    await renderConversation({ kind: 'look', body: null, look });

    await pressButton(/Red suit/);

    expect(getCurrentRoute()).toMatchObject({ name: 'LookDetail', params: { lookId: look.id } });
  });

  it('says when a shared look is unavailable', async () => {
    await renderConversation({ kind: 'look', body: null });

    expect(screen.getByText('This look is no longer available')).toBeOnTheScreen();
  });

  it('shows a player for a voice clip', async () => {
    await renderConversation({
      kind: 'voice',
      body: null,
      audioUrl: '/media/a.m4a',
      durationSec: 14,
    });

    expect(screen.getByRole('button', { name: 'Play voice clip, 0:14' })).toBeEnabled();
  });

  it('can be copied from its menu', async () => {
    await renderConversation({ body: 'SPRING-10' });

    await pressButton('SPRING-10');
    await pressButton('Copy text');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('SPRING-10');
  });
});
