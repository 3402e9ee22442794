import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { waitForBlockedQuery } from '../support/locks.js';
import { createTestLook } from '../support/looks.js';
import { db } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { createApiClient, createTestUser } from '../support/users.js';

/** Holds the lock that `statement` takes until the returned transaction ends. */
async function acquireLock(statement) {
  const transaction = await db.startTransaction().execute();
  await statement.execute(transaction);
  return transaction;
}

describe('on SIGTERM', () => {
  it('finishes a request in flight', async () => {
    const server = await startServerProcess();
    const user = await createTestUser();
    const look = await createTestLook(user);
    const socket = await connectSocket(user, server.url);
    // A table lock would also block a scheduled job, which the shutdown waits for first.
    const lock = await acquireLock(sql`select from looks where id = ${look.id} for update`);
    const status = createApiClient(user.token, server.url)
      .patch(`/looks/${look.id}`)
      .send({ caption: 'Edited' })
      .then((response) => response.status);
    await waitForBlockedQuery();

    const exitCode = server.stop('SIGTERM');
    await waitForEvent(socket, 'disconnect');
    await lock.commit().execute();

    expect(await status).toBe(200);
    expect(await exitCode).toBe(0);
  });

  it('closes sockets with a reason after which clients reconnect', async () => {
    const server = await startServerProcess();
    const socket = await connectSocket(await createTestUser(), server.url);
    const reason = waitForEvent(socket, 'disconnect');

    await server.stop('SIGTERM');

    expect(await reason).toBe('transport close');
  });

  it('finishes a running job', async () => {
    const server = await startServerProcess();
    const lock = await acquireLock(sql`lock table looks in exclusive mode`);
    await sql`select graphile_worker.add_job('recompute-scores', job_key => 'test')`.execute(db);
    await waitForBlockedQuery();

    const exitCode = server.stop('SIGTERM');
    await expect.poll(server.getLog).toContain('Server stopping');
    await lock.commit().execute();

    expect(await exitCode).toBe(0);
    expect(
      (await sql`select from graphile_worker.jobs where key = 'test'`.execute(db)).rows,
    ).toEqual([]);
  });
});
