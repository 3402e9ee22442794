import { purgeExpiredData } from './purgeExpiredData.js';
import { recomputeScores } from './recomputeScores.js';

/** Schedules are cron expressions in UTC. */
export const jobs = {
  'recompute-scores': { schedule: '*/10 * * * *', run: recomputeScores },
  'purge-expired-data': { schedule: '5 * * * *', run: purgeExpiredData },
};

export type JobName = keyof typeof jobs;
