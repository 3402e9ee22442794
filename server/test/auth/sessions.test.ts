import { describe, expect, it } from 'vitest';
import { hashPassword } from '../../src/auth/passwords.js';
import { expectError } from '../support/assertions.js';
import { logIn, TEST_PASSWORD } from '../support/auth.js';
import { api } from '../support/server.js';
import { createApiClient, createTestUser, setUserStatus } from '../support/users.js';

async function createUserWithPassword(password = TEST_PASSWORD) {
  return createTestUser({ passwordHash: await hashPassword(password) });
}

function sendWrongPasswords(email: string, attemptCount: number) {
  return Promise.all(Array.from({ length: attemptCount }, () => logIn(email, 'wrong password')));
}

describe('POST /auth/login', () => {
  it('accepts the address with other case and spaces', async () => {
    const user = await createUserWithPassword();

    const response = await logIn(` ${user.email.toUpperCase()} `);

    expect(response.body.user.id).toBe(user.id);
  });

  it('accepts the password in another Unicode normalisation form', async () => {
    const user = await createUserWithPassword('crème brûlée');

    await logIn(user.email, 'crème brûlée'.normalize('NFD')).expect(200);
  });

  it('does not trim the password', async () => {
    const user = await createUserWithPassword(' two spaces ');

    await logIn(user.email, ' two spaces ').expect(200);
    expectError(await logIn(user.email, 'two spaces'), 401, 'credentials_invalid');
  });

  it('refuses an unknown address', async () => {
    expectError(await logIn('unknown@example.com'), 401, 'credentials_invalid');
  });

  it('refuses an account without a password', async () => {
    const user = await createTestUser();

    expectError(await logIn(user.email), 401, 'credentials_invalid');
  });

  it('signs in a suspended user and returns that status', async () => {
    const user = await createUserWithPassword();
    await setUserStatus(user, 'suspended');

    expect((await logIn(user.email)).body.user.status).toBe('suspended');
  });

  it('checks only 10 of 15 concurrent wrong passwords', async () => {
    const user = await createUserWithPassword();

    const responses = await sendWrongPasswords(user.email, 15);

    expect(responses.filter((response) => response.status === 401)).toHaveLength(10);
  });

  it('refuses the right password after 10 failures, with Retry-After', async () => {
    const user = await createUserWithPassword();
    await sendWrongPasswords(user.email, 10);

    const response = await logIn(user.email).expect('Retry-After', /^\d+$/);

    expectError(response, 429, 'rate_limited');
  });

  it('does not let failures from one IP address lock out another', async () => {
    const user = await createUserWithPassword();
    await sendWrongPasswords(user.email, 10);

    await logIn(user.email).set('X-Forwarded-For', '203.0.113.2').expect(200);
  });

  it('does not count a success as a failure', async () => {
    const user = await createUserWithPassword();
    await sendWrongPasswords(user.email, 9);
    await logIn(user.email).expect(200);

    await logIn(user.email).expect(200);
  });
});

describe('POST /auth/logout', () => {
  it('revokes only the current session', async () => {
    const user = await createUserWithPassword();
    const { body: otherSession } = await logIn(user.email);

    await user.api.post('/auth/logout').expect(204);

    expectError(await user.api.get('/me'), 401, 'session_invalid');
    await createApiClient(otherSession.token).get('/me').expect(200);
  });
});

describe('access levels', () => {
  it.each(['', 'Bearer', 'Bearer unknown', 'Basic bWlh'])(
    'refuses the Authorization header "%s"',
    async (header) => {
      expectError(await api.get('/me').set('Authorization', header), 401, 'session_invalid');
    },
  );

  it('refuses the session of a deleted account', async () => {
    const user = await createTestUser();
    await setUserStatus(user, 'deleted');

    expectError(await user.api.get('/me'), 401, 'session_invalid');
  });

  it('limits a suspended user to the routes of the notice', async () => {
    const user = await createTestUser({ status: 'suspended' });

    await user.api.get('/me').expect(200);
    expectError(await user.api.get('/feed'), 403, 'account_suspended');
  });

  it('limits a user without a profile to the routes of Profile setup', async () => {
    const user = await createTestUser({ handle: null, displayName: null });

    await user.api.get('/handles/any_handle').expect(200);
    expectError(await user.api.get('/feed'), 403, 'profile_incomplete');
  });
});
