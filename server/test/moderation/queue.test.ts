import { beforeEach, expect, it } from 'vitest';
import {
  createReportable,
  createReported,
  findReportGroup,
  postAction,
  postReport,
  reportByNewUsers,
} from '../support/safety.js';
import { db } from '../support/server.js';
import { createTestModerator } from '../support/users.js';

const moderator = await createTestModerator();

beforeEach(() => db.deleteFrom('reports').execute());

async function getQueuePage(query) {
  const { body } = await moderator.api.get('/moderation/reports').query(query).expect(200);
  return { targetIds: body.items.map((group) => group.targetId), cursor: body.nextCursor };
}

it('counts all reports of a target by reason, and lists the newest 20', async () => {
  const { reporter, target } = await createReportable('user');
  await reportByNewUsers(target, 21);
  await postReport(reporter, target, { reason: 'nudity' }).expect(204);

  const group = await findReportGroup(moderator, target);

  expect(group.reportCount).toBe(22);
  expect(group.reasonCounts).toEqual([
    { reason: 'spam', count: 21 },
    { reason: 'nudity', count: 1 },
  ]);
  expect(group.reports).toHaveLength(20);
  expect(group.preview).toMatchObject({ kind: 'profile' });
});

it('pages through targets by their latest report', async () => {
  const firstGroup = await createReported('user');
  const secondGroup = await createReported('user');
  const thirdGroup = await createReported('user');
  await reportByNewUsers(firstGroup.target, 2);

  const firstPage = await getQueuePage({ limit: 2 });
  const lastPage = await getQueuePage({ limit: 2, cursor: firstPage.cursor });

  expect(firstPage.targetIds).toEqual([firstGroup.author.id, thirdGroup.author.id]);
  expect(lastPage).toEqual({ targetIds: [secondGroup.author.id], cursor: null });
});

it('counts the targets that have open reports', async () => {
  const openGroup = await createReported('user');
  const resolvedGroup = await createReported('user');
  await reportByNewUsers(openGroup.target, 2);
  await postAction(moderator, resolvedGroup.target, 'dismiss').expect(204);

  const response = await moderator.api.get('/moderation/summary').expect(200);

  expect(response.body).toEqual({ openCount: 1 });
});

it('reopens a dismissed target with its history when another user reports it', async () => {
  const { target } = await createReported('look');
  await postAction(moderator, target, 'dismiss').expect(204);

  await reportByNewUsers(target, 1);

  expect(await findReportGroup(moderator, target)).toMatchObject({
    reportCount: 1,
    preview: { kind: 'look' },
    history: [{ action: 'dismiss' }],
    availableActions: ['dismiss', 'hide', 'suspend'],
  });
});
