import { describe, expect, it } from 'vitest';
import { hashSecret } from '../../src/auth/secrets.js';
import { expectError } from '../support/assertions.js';
import {
  expireMagicTokens,
  generateEmail,
  requestMagicEmail,
  signInByLink,
  verifyProof,
} from '../support/magicLinks.js';
import { api, db } from '../support/server.js';
import { createApiClient, createTestUser } from '../support/users.js';

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

function submitWrongCodes(email: string, code: string, attemptCount: number) {
  const proof = { email, code: getWrongCode(code) };
  return Promise.all(Array.from({ length: attemptCount }, () => verifyProof(proof)));
}

describe('verifying a link', () => {
  it('starts a session for the existing account', async () => {
    const user = await createTestUser();

    const session = await signInByLink(user.email);

    expect((await createApiClient(session.token).get('/me')).body.id).toBe(user.id);
  });

  it('creates an account without a profile or password for an unknown address', async () => {
    const email = generateEmail();

    expect(await signInByLink(email)).toMatchObject({
      user: { email, handle: null, hasPassword: false },
      purpose: 'sign_in',
      isPasswordCleared: false,
    });
  });

  it('returns the purpose of the request', async () => {
    const { token } = await requestMagicEmail(generateEmail(), 'set_password');

    expect((await verifyProof({ token })).body.purpose).toBe('set_password');
  });

  it('accepts an earlier link after a newer request', async () => {
    const { email, token } = await requestMagicEmail();
    await requestMagicEmail(email);

    expect((await verifyProof({ token })).status).toBe(200);
  });

  it('accepts exactly one of several concurrent uses', async () => {
    const { token } = await requestMagicEmail();

    const responses = await Promise.all(Array.from({ length: 4 }, () => verifyProof({ token })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  it('creates one account when two links for a new address are used at once', async () => {
    const firstEmail = await requestMagicEmail();
    const secondEmail = await requestMagicEmail(firstEmail.email);

    const responses = await Promise.all(
      [firstEmail, secondEmail].map(({ token }) => verifyProof({ token }).expect(200)),
    );

    expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
  });

  it('refuses a link whose code was used', async () => {
    const { email, token, code } = await requestMagicEmail();
    await verifyProof({ email, code }).expect(200);

    expectError(await verifyProof({ token }), 401, 'magic_link_used');
  });

  it('refuses an expired link', async () => {
    const { email, token } = await requestMagicEmail();
    await expireMagicTokens(email);

    expectError(await verifyProof({ token }), 401, 'magic_link_expired');
  });

  it.each(['', 'unknown', '\0'])('refuses the unknown token %j', async (token) => {
    expectError(await verifyProof({ token }), 401, 'magic_link_invalid');
  });

  it('signs a suspended user in to the notice only', async () => {
    const user = await createTestUser({ status: 'suspended' });

    const session = await signInByLink(user.email);

    expect(session.user.status).toBe('suspended');
    expectError(await createApiClient(session.token).get('/feed'), 403, 'account_suspended');
  });

  it('creates no account for a reserved address', async () => {
    const { email, token } = await requestMagicEmail();
    await db
      .insertInto('reservedEmails')
      .values({ emailHash: hashSecret(email) })
      .execute();

    expectError(await verifyProof({ token }), 403, 'account_suspended');
    expect(await db.selectFrom('users').select('id').where('email', '=', email).execute()).toEqual(
      [],
    );
  });
});

describe('verifying a code', () => {
  it('ignores case and whitespace in the address and the code', async () => {
    const { email, code } = await requestMagicEmail();

    const response = await verifyProof({
      email: ` ${email.toUpperCase()}`,
      code: `${code.slice(0, 3)} ${code.slice(3)}\n`,
    });

    expect(response.body.user.email).toBe(email);
  });

  it.each([{}, { code: '123456' }, { email: 'mia@example.com', code: '12345' }])(
    'refuses the incomplete proof %j',
    async (proof) => {
      expectError(await verifyProof(proof), 400, 'invalid_input');
    },
  );

  it('refuses the code of another address', async () => {
    const { code } = await requestMagicEmail();

    expectError(await verifyProof({ email: generateEmail(), code }), 401, 'magic_code_invalid');
  });

  it('refuses a code whose link was used', async () => {
    const { email, token, code } = await requestMagicEmail();
    await verifyProof({ token }).expect(200);

    expectError(await verifyProof({ email, code }), 401, 'magic_code_invalid');
  });

  it('refuses an expired code', async () => {
    const { email, code } = await requestMagicEmail();
    await expireMagicTokens(email);

    expectError(await verifyProof({ email, code }), 401, 'magic_code_invalid');
  });

  it('does not count a correct code towards the limit', async () => {
    const { email, code } = await requestMagicEmail();
    await submitWrongCodes(email, code, 9);
    await verifyProof({ email, code }).expect(200);

    const nextEmail = await requestMagicEmail(email);

    expect((await verifyProof({ email, code: nextEmail.code })).status).toBe(200);
  });

  it('accepts only the link after 10 wrong codes, for a new e-mail too', async () => {
    const { email, code } = await requestMagicEmail();
    await submitWrongCodes(email, code, 10);

    const nextEmail = await requestMagicEmail(email);

    expectError(await verifyProof({ email, code: nextEmail.code }), 429, 'magic_code_locked');
    expect((await verifyProof({ token: nextEmail.token })).status).toBe(200);
  });

  it('checks only 10 of many concurrent wrong codes', async () => {
    const { email, code } = await requestMagicEmail();

    const responses = await submitWrongCodes(email, code, 15);

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
  });
});

describe('POST /auth/magic/preview', () => {
  it('returns only the address', async () => {
    const { email, token } = await requestMagicEmail();

    const response = await api.post('/auth/magic/preview').send({ token });

    expect(response.body).toEqual({ email });
  });

  it('does not consume the token', async () => {
    const { token } = await requestMagicEmail();

    await api.post('/auth/magic/preview').send({ token }).expect(200);

    expect((await verifyProof({ token })).status).toBe(200);
  });

  it('refuses a used link', async () => {
    const { token } = await requestMagicEmail();
    await verifyProof({ token }).expect(200);

    expectError(await api.post('/auth/magic/preview').send({ token }), 401, 'magic_link_used');
  });
});
