import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { waitForBlockedQuery } from '../support/locks.js';
import { context, db } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';

it('runs jobs after losing the connection on which it registers them', async () => {
  await db.transaction().execute(async (transaction) => {
    await sql`lock table graphile_worker._private_tasks`.execute(transaction);
    await startServerProcess();
    await waitForBlockedQuery();
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(db);
  });

  await sql`select graphile_worker.add_job('recompute-scores')`.execute(db);

  await expect.poll(() => db.selectFrom('leaderboards').select('period').execute()).toHaveLength(2);
});

it('lets the job runner release a pool client twice', async () => {
  const releaseClient = await new Promise<() => void>((resolve) =>
    context.pool.connect((_error, _client, release) => resolve(release)),
  );

  releaseClient();

  expect(releaseClient).not.toThrow();
});
