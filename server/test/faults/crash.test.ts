import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import {
  buildLookRequest,
  createQueueHeaders,
  findLooksWithWrongCounters,
  insertLookRows,
} from '../support/looks.js';
import { db } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createApiClient, createTestUser, createTestUsers } from '../support/users.js';

const USER_COUNT = 5;
const LOOKS_PER_USER = 12;

/** Alternates between publishing a look and voting on one of `lookIds`. */
async function buildRequests(user, lookIds: string[]) {
  const queueId = randomUUID();
  const requests = [];
  for (const [index, lookId] of lookIds.entries()) {
    requests.push(
      { path: '/looks', headers: {}, body: await buildLookRequest(user) },
      {
        path: `/looks/${lookId}/vote`,
        headers: createQueueHeaders(queueId, index),
        body: { value: 'thing' },
      },
    );
  }
  return requests;
}

describe('when the server is killed during votes and publishes', () => {
  it('stores every acknowledged request exactly once', async () => {
    const users = await createTestUsers(USER_COUNT);
    const lookIds = await insertLookRows(await createTestUser(), LOOKS_PER_USER);
    const requestLists = await Promise.all(users.map((user) => buildRequests(user, lookIds)));
    let server = await startServerProcess();
    let acknowledgedCount = 0;

    async function sendWithRetries(user, { path, headers, body }) {
      const sendRequest = async () =>
        createApiClient(user.token, server.url).post(path).set(headers).send(body);
      const response = await vi.waitFor(sendRequest, { timeout: 45_000, interval: 200 });
      expect(response.ok).toBe(true);

      acknowledgedCount += 1;
      if (acknowledgedCount === 25 || acknowledgedCount === 70) {
        await server.stop('SIGKILL');
        server = await startServerProcess();
      }
    }

    await Promise.all(
      users.map(async (user, userIndex) => {
        for (const request of requestLists[userIndex]) await sendWithRetries(user, request);
      }),
    );

    for (const table of ['votes', 'lookMedia', 'productTags'] as const) {
      expect(await db.selectFrom(table).selectAll().execute()).toHaveLength(
        USER_COUNT * LOOKS_PER_USER,
      );
    }
    expect(await findLooksWithWrongCounters()).toEqual([]);
  }, 120_000);
});
