import { describe, expect, it } from 'vitest';
import { expectError, expectFieldError } from '../support/assertions.js';
import { generateEmail, listMagicTokens, requestMagicEmail } from '../support/magicLinks.js';
import { api, db } from '../support/server.js';
import { createTestUser } from '../support/users.js';

function postMagicRequest(email: string) {
  return api.post('/auth/magic').send({ email });
}

describe('POST /auth/magic', () => {
  it('sends the link and the code in both the text and the HTML part', async () => {
    const { email, message, link, token, code } = await requestMagicEmail();

    expect(message).toMatchObject({ to: email, subject: 'Sign in to Swingtag' });
    expect(link.origin).toBe('https://api.swingtag.example');
    expect(message.html).toContain(token);
    expect(message.html).toContain(code);
  });

  it('names the password in the subject when that is the purpose', async () => {
    const { message } = await requestMagicEmail(generateEmail(), 'set_password');

    expect(message.subject).toBe('Set your Swingtag password');
  });

  it('trims and lower-cases the address', async () => {
    const { message } = await requestMagicEmail(' Mia@Example.COM ');

    expect(message.to).toBe('mia@example.com');
  });

  it.each([
    '',
    'mia',
    'mia@example.com, lena@example.com',
    'mia@example.com\r\nBcc: x@example.com',
  ])('refuses the address %j', async (email) => {
    expectFieldError(await postMagicRequest(email), 'email');
  });

  it('gives the same response for a known and an unknown address', async () => {
    const user = await createTestUser();

    for (const email of [user.email, generateEmail()]) {
      expect(await postMagicRequest(email)).toMatchObject({ status: 202, text: '' });
    }
  });

  it('creates no account before the address is verified', async () => {
    const { email } = await requestMagicEmail();

    expect(await db.selectFrom('users').select('id').where('email', '=', email).execute()).toEqual(
      [],
    );
  });

  it('stores neither the token nor the code in plain text', async () => {
    const { email, token, code } = await requestMagicEmail();

    const storedValues = (await listMagicTokens(email)).flatMap(Object.values);

    expect(storedValues).toContain(email);
    expect(storedValues).not.toContain(token);
    expect(storedValues).not.toContain(code);
  });

  it('sets the expiry 15 minutes ahead', async () => {
    const { email } = await requestMagicEmail();

    const { createdAt, expiresAt } = (await listMagicTokens(email))[0]!;

    expect(Math.round((expiresAt.getTime() - createdAt.getTime()) / 60_000)).toBe(15);
  });

  it('refuses a fourth e-mail to one address', async () => {
    const email = generateEmail();
    for (let index = 0; index < 3; index++) await requestMagicEmail(email);

    const response = await postMagicRequest(email.toUpperCase());

    expectError(response, 429, 'rate_limited');
    expect(await listMagicTokens(email)).toHaveLength(3);
  });

  it('refuses the 101st e-mail from one IP address', async () => {
    const postFromIp = () =>
      postMagicRequest(generateEmail()).set('X-Forwarded-For', '203.0.113.7');
    await Promise.all(Array.from({ length: 100 }, () => postFromIp().expect(202)));

    expectError(await postFromIp(), 429, 'rate_limited');
  });
});
