import { screen, waitFor } from '@testing-library/react-native';

import { addLook, addUser } from '../../api/records';
import { failNextRequest, getRequests } from '../../api/requests';
import { addConversation, addMessage, messages } from '../../api/routes/messages';
import { fillField, pressButton } from '../../support/actions';
import { DEVICE_TOKEN, mockDeviceNotifications } from '../../support/deviceServices';
import { emitToUser, waitForIdleNetwork } from '../../support/realtime';
import { renderApp } from '../../support/renderApp';

async function openShareSheet() {
  const user = addUser();
  const look = addLook();
  addMessage(addConversation(user, addUser({ handle: 'lena' })));
  await renderApp({ user });
  await pressButton('Share');
  return { user, look };
}

async function pressSend(handle: string) {
  await pressButton(`Send to @${handle}`);
}

function listSharedLookIds() {
  return messages.getAll().flatMap(({ look }) => look?.id ?? []);
}

it('sends the look to a recent conversation', async () => {
  const { look } = await openShareSheet();

  await pressSend('lena');

  expect(await screen.findByRole('status', { name: 'Sent to @lena' })).toBeOnTheScreen();
  expect(listSharedLookIds()).toEqual([look.id]);
});

it('sends the look to a user found by search', async () => {
  const { id: userId } = addUser({ handle: 'noor' });
  await openShareSheet();

  await fillField('Search people', 'noor');
  await pressSend('noor');

  await screen.findByRole('status', { name: 'Sent to @noor' });
  expect(getRequests('POST /conversations')).toMatchObject([{ body: { userId } }]);
});

it('does not update its recent conversations when the inbox changes', async () => {
  const { user } = await openShareSheet();
  await screen.findByText('Recent');
  await waitForIdleNetwork();

  await emitToUser(user, 'message:new', addMessage(addConversation(user)));

  await waitForIdleNetwork();
  expect(screen.getAllByRole('button', { name: /^Send to/ })).toHaveLength(1);
});

it('sends once when Send is pressed again after a lost response', async () => {
  const { look } = await openShareSheet();
  failNextRequest('POST /conversations/{id}/messages', 'response_lost');
  await pressSend('lena');
  await screen.findByText(/needs a connection/);

  await pressSend('lena');

  await screen.findByRole('status', { name: 'Sent to @lena' });
  expect(listSharedLookIds()).toEqual([look.id]);
});

it('requests the notification permission only after the first message', async () => {
  await openShareSheet();
  expect(mockDeviceNotifications.requestPermission).not.toHaveBeenCalled();

  await pressSend('lena');

  await waitFor(() =>
    expect(getRequests('PUT /me/push-token')).toMatchObject([{ body: DEVICE_TOKEN }]),
  );
});
