import { expect, it } from 'vitest';
import { createSession } from '../../src/auth/sessions.js';
import { expectError } from '../support/assertions.js';
import { signUp } from '../support/auth.js';
import { createTestConversation, listConversations, sendTestMessage } from '../support/messages.js';
import { db } from '../support/server.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { createApiClient, createTestUser, createTestUsers } from '../support/users.js';

it('ends every session and closes its sockets', async () => {
  const user = await createTestUser();
  const otherSession = await createSession(db, user.id);
  const disconnection = waitForEvent(await connectSocket(otherSession), 'disconnect');

  await user.api.delete('/me').expect(204);

  expect(await disconnection).toBe('io server disconnect');
  expectError(await user.api.get('/me'), 401, 'session_invalid');
  expectError(await createApiClient(otherSession.token).get('/me'), 401, 'session_invalid');
});

it('frees the e-mail address', async () => {
  const user = await createTestUser();

  await user.api.delete('/me').expect(204);

  expect((await signUp(user.email)).body.user).toMatchObject({ email: user.email, handle: null });
});

it('frees the handle', async () => {
  const [user, otherUser] = await createTestUsers(2);

  await user.api.delete('/me').expect(204);

  expect((await otherUser.api.get(`/handles/${user.handle}`)).body).toEqual({ isAvailable: true });
});

it('keeps the e-mail address of a suspended account reserved', async () => {
  const user = await createTestUser({ status: 'suspended' });

  await user.api.delete('/me').expect(204);

  expectError(await signUp(user.email), 409, 'email_taken');
});

it('shows the account as "deleted user" in a conversation', async () => {
  const { sender, recipient, conversationId } = await createTestConversation();
  await sendTestMessage(sender, conversationId);

  await recipient.api.delete('/me').expect(204);

  expect(await listConversations(sender)).toMatchObject([
    { canSend: false, user: { handle: 'deleted user', displayName: 'deleted user' } },
  ]);
});
