import { Logger, parseCronItems, run } from 'graphile-worker';
import type { CoreContext } from '../context.js';
import { jobs } from './jobs.js';

/** graphile-worker coordinates through PostgreSQL, so each run happens on one instance. */
export function startJobRunner(context: CoreContext) {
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
