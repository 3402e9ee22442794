import { recomputeScores } from '../../src/jobs/recomputeScores.js';
import { createTestLook } from './looks.js';
import { context, db } from './server.js';
import { createTestUser, createTestUsers, type TestUser } from './users.js';

/** Creates a creator whose one look got a THING from a new user at each of `voteTimes`. */
export async function createScoredCreator(voteTimes: string[]) {
  const creator = await createTestUser();
  const look = await createTestLook(creator);
  const voters = await createTestUsers(voteTimes.length);
  await db
    .insertInto('votes')
    .values(
      voters.map((voter, index) => ({
        lookId: look.id,
        userId: voter.id,
        value: 'thing',
        createdAt: voteTimes[index],
      })),
    )
    .execute();
  return { ...creator, look, voters };
}

export async function getLeaderboard(viewer: TestUser, period = 'weekly') {
  const response = await viewer.api.get('/leaderboard').query({ period }).expect(200);
  return response.body;
}

export async function getRecomputedLeaderboard(viewer: TestUser, period?: string) {
  await recomputeScores(context);
  return getLeaderboard(viewer, period);
}
