import { subHours } from 'date-fns/subHours';
import { beforeEach, describe, expect, it } from 'vitest';
import { refreshFeedScores } from '../../src/feed/feedScore.js';
import { castVote, createTestLook, getFeedLookIds, insertLookRows } from '../support/looks.js';
import { db } from '../support/server.js';
import { createTestUsers, insertFollow } from '../support/users.js';

let viewer, creator, otherCreator;

beforeEach(async () => {
  await db.deleteFrom('looks').execute();
  [viewer, creator, otherCreator] = await createTestUsers(3);
});

async function insertScoredLook(user, ageHours: number, voteCounts = {}) {
  const [lookId] = await insertLookRows(user, 1, {
    createdAt: subHours(new Date(), ageHours),
    ...voteCounts,
  });
  await refreshFeedScores(db);
  return lookId;
}

describe('For You', () => {
  it('ranks a higher THING share above a slightly newer look', async () => {
    const highShareLookId = await insertScoredLook(creator, 24, {
      thingCount: 18,
      nothingCount: 2,
    });
    const lowShareLookId = await insertScoredLook(creator, 1, { thingCount: 20, nothingCount: 80 });

    expect(await getFeedLookIds(viewer)).toEqual([highShareLookId, lowShareLookId]);
  });

  it('ranks a new look above a popular look from three days ago', async () => {
    const popularLookId = await insertScoredLook(creator, 72, { thingCount: 500 });
    const newLook = await createTestLook();

    expect(await getFeedLookIds(viewer)).toEqual([newLook.id, popularLookId]);
  });

  it.each([
    ['follows', () => insertFollow(viewer, creator)],
    [
      'recently voted THING on',
      async () => castVote(viewer, await insertScoredLook(creator, 99), 'thing'),
    ],
  ])('moves up a creator whom the viewer %s', async (_description, createAffinity) => {
    const olderLookId = await insertScoredLook(creator, 12);
    const newerLookId = await insertScoredLook(otherCreator, 1);

    await createAffinity();

    expect(await getFeedLookIds(viewer)).toEqual([olderLookId, newerLookId]);
  });
});

describe('Following', () => {
  it('omits creators whom the viewer does not follow', async () => {
    await insertFollow(creator, viewer);
    await insertScoredLook(creator, 1);

    expect(await getFeedLookIds(viewer, { mode: 'following' })).toEqual([]);
  });

  it('orders the looks of all followees newest first, whatever their votes', async () => {
    await insertFollow(viewer, creator);
    await insertFollow(viewer, otherCreator);
    const expectedLookIds = [
      await insertScoredLook(creator, 1, { nothingCount: 50 }),
      await insertScoredLook(otherCreator, 2),
      await insertScoredLook(creator, 3, { thingCount: 50 }),
    ];

    expect(await getFeedLookIds(viewer, { mode: 'following' })).toEqual(expectedLookIds);
  });
});
