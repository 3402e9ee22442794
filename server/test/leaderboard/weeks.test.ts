import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { recomputeScores } from '../../src/jobs/recomputeScores.js';
import { createScoredCreator, getLeaderboard } from '../support/leaderboard.js';
import { db, startServerInstance, testEnvironment } from '../support/server.js';
import { createApiClient, createTestUser } from '../support/users.js';

const WEEK_START = '2030-01-07T00:00:00.000Z';
const WEEK_LAST_MILLISECOND = '2030-01-13T23:59:59.999Z';
const NEXT_WEEK_START = '2030-01-14T00:00:00.000Z';

afterAll(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

describe.each(['Pacific/Kiritimati', 'America/Los_Angeles'])('in the time zone %s', (timeZone) => {
  let instance;
  let viewer;

  beforeAll(async () => {
    const databaseName = new URL(testEnvironment.DATABASE_URL).pathname.slice(1);
    await sql`alter database ${sql.raw(databaseName)} set timezone to ${sql.lit(timeZone)}`.execute(
      db,
    );
    vi.stubEnv('TZ', timeZone);
    // Only new connections use the database's new time zone.
    instance = await startServerInstance();
    viewer = { api: createApiClient((await createTestUser()).token, instance.url) };
  });

  beforeEach(async () => {
    vi.setSystemTime(WEEK_LAST_MILLISECOND);
    await db.deleteFrom('votes').execute();
  });

  it('runs its queries in that time zone', async () => {
    const { rows } = await sql`select current_setting('timezone') as zone`.execute(
      instance.context.db,
    );

    expect(rows).toEqual([{ zone: timeZone }]);
  });

  it.each([
    ['2030-01-06T23:59:59.999Z', 0],
    [WEEK_START, 1],
    [WEEK_LAST_MILLISECOND, 1],
    [NEXT_WEEK_START, 0],
  ])('gives a vote at %s %i weekly entries', async (voteTime, expectedEntryCount) => {
    await createScoredCreator([voteTime]);

    await recomputeScores(instance.context);

    expect((await getLeaderboard(viewer)).items).toHaveLength(expectedEntryCount);
    expect((await getLeaderboard(viewer, 'alltime')).items).toHaveLength(1);
  });

  it('reports when the board was computed and when it resets', async () => {
    await recomputeScores(instance.context);

    expect(await getLeaderboard(viewer)).toMatchObject({
      computedAt: WEEK_LAST_MILLISECOND,
      resetsAt: NEXT_WEEK_START,
    });
  });

  it("does not serve last week's snapshot before the new week's first run", async () => {
    const creator = await createScoredCreator([WEEK_START]);
    await recomputeScores(instance.context);

    vi.setSystemTime(NEXT_WEEK_START);

    expect(await getLeaderboard(creator)).toEqual({
      items: [],
      viewerEntry: null,
      computedAt: null,
      resetsAt: '2030-01-21T00:00:00.000Z',
    });
  });
});
