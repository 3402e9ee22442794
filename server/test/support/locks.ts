import { sql } from 'kysely';
import { expect } from 'vitest';
import { db } from './server.js';

/** Resolves once a query on this file's database is waiting for a lock. */
export async function waitForBlockedQuery() {
  const blockedQueries = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await blockedQueries.execute(db)).rows).not.toEqual([]);
}
