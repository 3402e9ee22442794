import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';
import type { CoreContext } from '../context.js';
import { jobs } from './jobs.js';

const RESTART_DELAY_MS = 2000;

/** graphile-worker coordinates through PostgreSQL, so each run happens on one instance. */
function startWorker(context: CoreContext) {
  const jobEntries = Object.entries(jobs);
  return run({
    pgPool: context.pool,
    concurrency: jobEntries.length,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      context.logger[String(level) === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(jobEntries.map(([name, job]) => [name, () => job.run(context)])),
    parsedCronItems: parseCronItems(
      jobEntries.map(([name, job]) => ({
        task: name,
        match: job.schedule,
        options: { jobKey: name, maxAttempts: 3 },
      })),
    ),
  });
}

async function runWorker(context: CoreContext, stopRequest: Promise<unknown>) {
  const worker = await startWorker(context);
  const shouldStopWorker = await Promise.race([
    stopRequest.then(() => true),
    // graphile-worker caches a failed task lookup, after which every poll for a job fails.
    once(worker.events, 'worker:getJob:error').then(() => true),
    worker.promise.then(() => false),
  ]);
  if (shouldStopWorker) await worker.stop();
}

/** graphile-worker stops permanently after some database errors, so it is restarted until `stop`. */
export function startJobRunner(context: CoreContext) {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  async function superviseWorker() {
    while (!stopController.signal.aborted) {
      await runWorker(context, stopRequest).catch((error: unknown) => {
        context.logger.error(error, `Job runner failed, restarting in ${RESTART_DELAY_MS} ms`);
      });
      await Promise.race([stopRequest, sleep(RESTART_DELAY_MS)]);
    }
  }

  const supervision = superviseWorker();
  return {
    /** Resolves once running jobs have finished. */
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}
