import { describe, expect, it } from 'vitest';
import { hashSecret } from '../../src/auth/secrets.js';
import { expectError, expectFieldError } from '../support/assertions.js';
import { signUp } from '../support/auth.js';
import { consumeRateLimit } from '../support/rateLimits.js';
import { db } from '../support/server.js';
import { createApiClient } from '../support/users.js';

describe('POST /auth/signup', () => {
  it('starts a session for a user without a profile', async () => {
    const { body: session } = await signUp('new@example.com').expect(201);

    const { body: user } = await createApiClient(session.token).get('/me').expect(200);

    expect(user).toEqual({
      id: session.user.id,
      email: 'new@example.com',
      handle: null,
      displayName: null,
      avatarUrl: null,
      bio: null,
      role: 'user',
      status: 'active',
      hasPassword: true,
      notificationSettings: { messages: true, comments: true, followers: true },
    });
  });

  it('refuses a registered address typed with other case and spaces', async () => {
    await signUp('taken@example.com').expect(201);

    expectError(await signUp(' Taken@Example.COM '), 409, 'email_taken');
  });

  it('creates one account when two requests race', async () => {
    const responses = await Promise.all([signUp('race@example.com'), signUp('race@example.com')]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it('refuses a reserved address', async () => {
    await db
      .insertInto('reservedEmails')
      .values({ emailHash: hashSecret('reserved@example.com') })
      .execute();

    expectError(await signUp('reserved@example.com'), 409, 'email_taken');
  });

  it.each(["o'neil+style@mail.example.co.uk", 'mia@shop.xn--p1ai', 'r&d@example.com'])(
    'accepts the address %s',
    async (email) => {
      await signUp(email).expect(201);
    },
  );

  it.each(['', 'mia', 'mia@', 'mia@example', 'a b@example.com', 'a@example.com,b@example.com'])(
    'refuses the address "%s"',
    async (email) => {
      expectFieldError(await signUp(email), 'email', 'Enter a valid e-mail address');
    },
  );

  it.each([
    [7, 400],
    [8, 201],
    [128, 201],
    [129, 400],
  ])('responds to a password of %i emoji with %i', async (length, expectedStatus) => {
    await signUp(`length${length}@example.com`, '👗'.repeat(length)).expect(expectedStatus);
  });

  it('ignores a role in the request', async () => {
    const response = await signUp('role@example.com').send({ role: 'moderator' });

    expect(response.body.user.role).toBe('user');
  });

  it('stores the password and the session token only as hashes', async () => {
    const { body: session } = await signUp('hashed@example.com');

    const row = await db
      .selectFrom('users')
      .innerJoin('sessions', 'sessions.userId', 'users.id')
      .select(['passwordHash', 'tokenHash'])
      .where('users.id', '=', session.user.id)
      .executeTakeFirstOrThrow();

    expect(row).toEqual({
      passwordHash: expect.stringMatching(/^\$argon2id\$/),
      tokenHash: hashSecret(session.token),
    });
  });

  it('refuses the 101st sign-up from an IP address in an hour', async () => {
    const headers = { 'X-Forwarded-For': '203.0.113.1' };
    await consumeRateLimit('signUpsPerIp', '203.0.113.1', 99);
    await signUp('hundredth@example.com').set(headers).expect(201);

    expectError(await signUp('excess@example.com').set(headers), 429, 'rate_limited');
  });
});
