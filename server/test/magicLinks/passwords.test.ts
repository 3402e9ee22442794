import { subMinutes } from 'date-fns/subMinutes';
import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/auth/sessions.js';
import { expectError, expectFieldError } from '../support/assertions.js';
import { logIn, signUp, TEST_PASSWORD } from '../support/auth.js';
import { generateEmail, signInByLink } from '../support/magicLinks.js';
import { db } from '../support/server.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { createApiClient, createTestUser } from '../support/users.js';

const NEW_PASSWORD = 'second password';

function putPassword(token: string, password = NEW_PASSWORD) {
  return createApiClient(token).put('/me/password').send({ password });
}

describe('the first proof of an address', () => {
  it('clears a password that was set before it, and says so', async () => {
    const email = generateEmail();
    await signUp(email).expect(201);

    const session = await signInByLink(email);

    expect(session).toMatchObject({ isPasswordCleared: true, user: { hasPassword: false } });
    expectError(await logIn(email, TEST_PASSWORD), 401, 'credentials_invalid');
  });

  it('ends the other sessions and closes their sockets', async () => {
    const user = await createTestUser();
    const disconnection = waitForEvent(await connectSocket(user), 'disconnect');

    await signInByLink(user.email);

    expect(await disconnection).toBe('io server disconnect');
    expectError(await user.api.get('/me'), 401, 'session_invalid');
  });

  it('keeps the session that submits the proof', async () => {
    const user = await createTestUser();

    const session = await signInByLink(user.email, user.api);

    expect(session.token).toBe(user.token);
    expect((await putPassword(user.token)).status).toBe(200);
  });
});

describe('a later proof of an address', () => {
  it('keeps the password and the other sessions', async () => {
    const email = generateEmail();
    const firstSession = await signInByLink(email);
    await putPassword(firstSession.token).expect(200);

    const laterSession = await signInByLink(email);

    expect(laterSession).toMatchObject({ isPasswordCleared: false, user: { hasPassword: true } });
    expect((await createApiClient(firstSession.token).get('/me')).status).toBe(200);
  });
});

describe('PUT /me/password', () => {
  it('replaces the password', async () => {
    const { token, user } = await signInByLink(generateEmail());
    await putPassword(token, TEST_PASSWORD).expect(200);

    await putPassword(token).expect(200);

    expect((await logIn(user.email, NEW_PASSWORD)).status).toBe(200);
    expect((await logIn(user.email, TEST_PASSWORD)).status).toBe(401);
  });

  it('does not trim the password', async () => {
    const { token, user } = await signInByLink(generateEmail());

    await putPassword(token, ' two spaces ').expect(200);

    await logIn(user.email, ' two spaces ').expect(200);
    await logIn(user.email, 'two spaces').expect(401);
  });

  it('ends every session but its own, and closes their sockets', async () => {
    const user = await createTestUser({ emailVerifiedAt: new Date() });
    const { token } = await signInByLink(user.email);
    const disconnection = waitForEvent(await connectSocket(user), 'disconnect');

    await putPassword(token).expect(200);

    expect(await disconnection).toBe('io server disconnect');
    expect((await user.api.get('/me')).status).toBe(401);
    expect((await createApiClient(token).get('/me')).status).toBe(200);
  });

  it('refuses a session that started from a password', async () => {
    const { body: session } = await signUp(generateEmail()).expect(201);

    expectError(await putPassword(session.token), 403, 'verification_required');
  });

  it("refuses a session that submitted the proof of another user's address", async () => {
    const user = await createTestUser();

    await signInByLink(generateEmail(), user.api);

    expectError(await putPassword(user.token), 403, 'verification_required');
  });

  it.each([
    [14, 200],
    [16, 403],
  ])('responds to a proof that is %i minutes old with %i', async (ageMinutes, expectedStatus) => {
    const user = await createTestUser();
    const { token } = await createSession(db, user.id, subMinutes(new Date(), ageMinutes));

    expect((await putPassword(token)).status).toBe(expectedStatus);
  });

  it.each([7, 129])('refuses a password of %i characters', async (length) => {
    const { token } = await signInByLink(generateEmail());

    expectFieldError(await putPassword(token, 'x'.repeat(length)), 'password');
  });
});
