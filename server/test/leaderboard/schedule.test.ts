import { afterAll, expect, it, vi } from 'vitest';
import { jobs } from '../../src/jobs/jobs.js';
import { startJobRunner } from '../../src/jobs/runner.js';
import { getLeaderboard } from '../support/leaderboard.js';
import { startServerInstance } from '../support/server.js';
import { createTestUser } from '../support/users.js';

const SCHEDULED_TIME = '2020-01-06T00:10:00.000Z';
const WAIT_OPTIONS = { timeout: 20_000 };

afterAll(() => {
  vi.useRealTimers();
});

/** Resolves once the runner's scheduler is waiting for the frozen clock to advance. */
async function startWaitingRunner() {
  const { context } = await startServerInstance();
  const logDebug = vi.spyOn(context.logger, 'debug');
  const runner = startJobRunner(context);
  await vi.waitFor(
    () => expect(logDebug).toHaveBeenCalledWith(expect.stringContaining('too early')),
    WAIT_OPTIONS,
  );
  return runner;
}

it('recomputes the scores once at the tenth minute when two servers run', async () => {
  const runJob = vi.spyOn(jobs['recompute-scores'], 'run');
  vi.setSystemTime('2020-01-06T00:09:59.950Z');
  const runners = [await startWaitingRunner(), await startWaitingRunner()];

  vi.setSystemTime(SCHEDULED_TIME);
  await vi.waitFor(() => expect(runJob).toHaveResolved(), WAIT_OPTIONS);
  await Promise.all(runners.map((runner) => runner.stop()));

  expect(runJob).toHaveBeenCalledOnce();
  expect((await getLeaderboard(await createTestUser())).computedAt).toBe(SCHEDULED_TIME);
});
