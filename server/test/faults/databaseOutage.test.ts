import { sql } from 'kysely';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { getUserRoom } from '../../src/realtime/rooms.js';
import { expectError } from '../support/assertions.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { createTestLook, findLooksWithWrongCounters, insertLookRows } from '../support/looks.js';
import { context, db } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';
import { collectEvents, connectSocket } from '../support/sockets.js';
import { createApiClient, createTestUser } from '../support/users.js';

let proxy, server, user, client;

beforeEach(async () => {
  proxy = await startDatabaseProxy();
  server = await startServerProcess({ DATABASE_URL: proxy.databaseUrl });
  user = await createTestUser();
  client = createApiClient(user.token, server.url);
});

async function endOutage() {
  proxy.endOutage();
  await expect.poll(async () => (await client.get('/health')).status).toBe(200);
}

async function simulateOutage() {
  proxy.startOutage();
  expectError(await client.get('/health'), 503, 'database_unavailable');
  await endOutage();
}

describe('when database connections are cut', () => {
  it('responds to requests under load with 503 and keeps the counters exact', async () => {
    const votePath = `/looks/${(await createTestLook()).id}/vote`;
    const statuses: number[] = [];
    async function voteUntilFailure() {
      do {
        statuses.push((await client.post(votePath).send({ value: 'thing' })).status);
        statuses.push((await client.delete(votePath)).status);
      } while (statuses.at(-1) === 204);
    }
    const load = Promise.all(Array.from({ length: 15 }, voteUntilFailure));
    await expect.poll(() => statuses.length).toBeGreaterThan(50);

    proxy.startOutage();
    await load;
    await endOutage();

    expect(new Set(statuses)).toEqual(new Set([204, 503]));
    expect(await findLooksWithWrongCounters()).toEqual([]);
  });

  it('refuses a handshake with an error that does not end the session', async () => {
    proxy.startOutage();

    await expect(connectSocket(user, server.url)).rejects.toMatchObject({
      data: { code: 'database_unavailable' },
    });
  });

  it('receives events from other instances again after recovery', async () => {
    const socket = await connectSocket(user, server.url);

    await simulateOutage();

    const events = collectEvents(socket, 'notification:new');
    await vi.waitFor(() => {
      context.io.to(getUserRoom(user.id)).emit('notification:new', {});
      expect(events).not.toEqual([]);
    }, 15_000);
  });

  it('still shuts down cleanly', async () => {
    proxy.startOutage();
    await client.get('/health').expect(503);

    expect(await server.stop('SIGTERM')).toBe(0);
  });

  it('runs jobs again after recovery', async () => {
    await simulateOutage();
    const [lookId] = await insertLookRows(user, 1, { feedScore: 0 });

    await sql`select graphile_worker.add_job('recompute-scores')`.execute(db);

    const lookQuery = db.selectFrom('looks').select('feedScore').where('id', '=', lookId);
    await expect.poll(() => lookQuery.executeTakeFirst()).not.toEqual({ feedScore: 0 });
  });
});
