// Importing this module gives the test file its own database, media directory and running server.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';
import { copyDatabase, dropDatabase, generateDatabaseUrl } from '../../dev/databaseAdmin.js';
import { createFakePushService, type SentPush } from '../../dev/fakePushService.js';
import { readConfig } from '../../src/config.js';
import type { Services } from '../../src/context.js';
import { createLogger } from '../../src/logger.js';
import type { MailMessage } from '../../src/mail/mailer.js';
import { createServer } from '../../src/server.js';

export const sentEmails: MailMessage[] = [];
export const sentPushes: SentPush[] = [];

export function listPushPayloads(recipient: { id: string }) {
  return sentPushes.filter(({ userId }) => userId === recipient.id).map(({ payload }) => payload);
}

export const testEnvironment = {
  DATABASE_URL: generateDatabaseUrl('test'),
  MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'swingtag-media-')),
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://api.swingtag.example',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Swingtag <hello@swingtag.example>',
  // Lets a test choose its IP address with X-Forwarded-For.
  TRUST_PROXY: '1',
};

const instances: Awaited<ReturnType<typeof createServer>>[] = [];

/** Starts a server instance on this file's database. It stops after the file's last test. */
export async function startServerInstance(serviceOverrides: Partial<Services> = {}) {
  const server = await createServer({
    config: readConfig(testEnvironment),
    logger: createLogger('error'),
    createServices: (coreContext) => ({
      mailer: { send: async (message) => void sentEmails.push(message) },
      pushService: createFakePushService(coreContext, (push) => sentPushes.push(push)),
      ...serviceOverrides,
    }),
  });
  instances.push(server);
  const url = `http://127.0.0.1:${await server.listen()}`;
  await supertest(url).get('/health').expect(200);
  return { context: server.context, url, api: supertest(url) };
}

await copyDatabase(inject('templateDatabaseUrl'), testEnvironment.DATABASE_URL);

/** `api` sends requests without a session. */
export const { context, url: serverUrl, api } = await startServerInstance();
export const { db } = context;

afterAll(async () => {
  await Promise.all(instances.map((instance) => instance.close()));
  await dropDatabase(testEnvironment.DATABASE_URL);
  await rm(testEnvironment.MEDIA_DIRECTORY, { recursive: true, force: true });
});
