import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startSmtpInbox } from '../../dev/smtpInbox.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { parseMagicEmail } from '../support/magicLinks.js';
import { startServerProcess } from '../support/serverProcess.js';

const CREDENTIALS = { email: 'mia@example.com', password: 'secret-password' };

describe('the production log', () => {
  it('contains no token, code or password after successful and failed requests', async () => {
    const inbox = await startSmtpInbox();
    onTestFinished(inbox.stop);
    const proxy = await startDatabaseProxy();
    const server = await startServerProcess({
      SMTP_URL: inbox.url,
      DATABASE_URL: proxy.databaseUrl,
    });
    const api = supertest(server.url);
    const { body: session } = await api.post('/auth/signup').send(CREDENTIALS).expect(201);
    await api.post('/auth/magic').send(CREDENTIALS).expect(202);
    const { token, code } = parseMagicEmail(inbox.emails[0].text);

    async function sendSecrets() {
      await api.get('/me').auth(session.token, { type: 'bearer' });
      await api.post('/auth/login').send(CREDENTIALS);
      await api.post('/auth/login').type('json').send(JSON.stringify(CREDENTIALS).slice(0, -1));
      await api.get('/auth/magic/link').query({ token });
      await api.post('/auth/magic/verify').send({ email: CREDENTIALS.email, code });
    }
    await sendSecrets();
    proxy.startOutage();
    await sendSecrets();
    await server.stop();

    expect(server.getLog()).toContain('"statusCode":503');
    for (const secret of [CREDENTIALS.password, session.token, token]) {
      expect(server.getLog()).not.toContain(secret);
    }
    expect(server.getLog()).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});
