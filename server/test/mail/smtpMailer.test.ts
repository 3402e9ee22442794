import type { SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startSmtpInbox } from '../../dev/smtpInbox.js';
import { createSmtpMailer } from '../../src/mail/smtpMailer.js';
import { expectError } from '../support/assertions.js';
import {
  generateEmail,
  listMagicTokens,
  parseMagicEmail,
  requestMagicEmail,
  verifyProof,
} from '../support/magicLinks.js';
import { startServerInstance, testEnvironment } from '../support/server.js';

const SMTP_PASSWORD = 'p@ss word';

/** Starts a local SMTP server, and an API instance that sends to it with the production mailer. */
async function startMailServers(smtpOptions: SMTPServerOptions = {}) {
  const inbox = await startSmtpInbox({
    authOptional: false,
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: password === SMTP_PASSWORD ? username : undefined }),
    ...smtpOptions,
  });
  onTestFinished(inbox.stop);

  const smtpUrl = inbox.url.replace('//', `//swingtag:${encodeURIComponent(SMTP_PASSWORD)}@`);
  const mailer = createSmtpMailer({ smtpUrl, mailFrom: testEnvironment.MAIL_FROM });
  const { api, context } = await startServerInstance({ mailer });
  context.logger.level = 'silent';
  const requestOverSmtp = (email: string) => api.post('/auth/magic').send({ email });
  return { inbox, requestOverSmtp };
}

describe('the SMTP mailer', () => {
  it('delivers a magic e-mail whose link signs in', async () => {
    const { inbox, requestOverSmtp } = await startMailServers();
    const email = generateEmail();

    await requestOverSmtp(email).expect(202);

    const { token, code } = parseMagicEmail(inbox.emails[0]!.text!);
    expect(inbox.emails).toMatchObject([
      {
        from: { value: [{ name: 'Swingtag', address: 'hello@swingtag.example' }] },
        to: { text: email },
        subject: 'Sign in to Swingtag',
        html: expect.stringContaining(code),
      },
    ]);
    expect((await verifyProof({ token })).body.user.email).toBe(email);
  });

  it('responds with 503 and keeps no token when the SMTP server is unreachable', async () => {
    const { inbox, requestOverSmtp } = await startMailServers();
    const email = generateEmail();
    await inbox.stop();

    expectError(await requestOverSmtp(email), 503, 'mail_unavailable');
    expect(await listMagicTokens(email)).toEqual([]);
  });

  it('does not count refused messages towards the limit of the address', async () => {
    const { requestOverSmtp } = await startMailServers({
      onRcptTo: (_address, _session, callback) => callback(new Error('Mailbox unavailable')),
    });
    const email = generateEmail();
    for (let index = 0; index < 3; index++) await requestOverSmtp(email).expect(503);

    await requestMagicEmail(email);

    expect(await listMagicTokens(email)).toHaveLength(1);
  });
});
