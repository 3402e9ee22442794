import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { expectError, expectFieldError } from '../support/assertions.js';
import { getFeedLookIds, getLook } from '../support/looks.js';
import {
  blockUser,
  buildTarget,
  createReportable,
  createReported,
  findReportGroup,
  postAction,
  postReport,
  reportByNewUsers,
} from '../support/safety.js';
import { db } from '../support/server.js';
import { createTestModerator, createTestUser, createTestUsers } from '../support/users.js';

const moderator = await createTestModerator();

describe.each(['user', 'look', 'comment', 'message'])('a report on a %s', (targetType) => {
  it('reaches the queue with its reason, note and author', async () => {
    const { author, reporter, target } = await createReportable(targetType);

    await postReport(reporter, target, { reason: 'harassment', note: ' Rude <b> ' }).expect(204);

    expect(await findReportGroup(moderator, target)).toMatchObject({
      ...target,
      author: { id: author.id },
      reports: [{ reason: 'harassment', note: 'Rude <b>', reporter: { id: reporter.id } }],
    });
  });

  it('is ignored when it is repeated', async () => {
    const { reporter, target } = await createReportable(targetType);

    await Promise.all([1, 2, 3].map(() => postReport(reporter, target).expect(204)));

    expect(await findReportGroup(moderator, target)).toMatchObject({ reportCount: 1 });
  });

  it('is accepted after the author blocked the reporter', async () => {
    const { author, reporter, target } = await createReportable(targetType);
    await blockUser(author, reporter);

    await postReport(reporter, target).expect(204);

    expect(await findReportGroup(moderator, target)).toMatchObject({ reportCount: 1 });
  });

  it('is refused from its author', async () => {
    const { author, target } = await createReportable(targetType);

    expectError(await postReport(author, target), 403, 'own_content_report');
  });

  it('is refused for an unknown id', async () => {
    const target = { targetType, targetId: randomUUID() };

    expectError(await postReport(await createTestUser(), target), 404, 'not_found');
  });

  it("is refused once the author's account is deleted", async () => {
    const { author, reporter, target } = await createReportable(targetType);
    await author.api.delete('/me').expect(204);

    expectError(await postReport(reporter, target), 404, 'not_found');
  });
});

it("refuses a report on a message from other users' conversation", async () => {
  const { target } = await createReportable('message');

  expectError(await postReport(await createTestUser(), target), 404, 'not_found');
});

it('limits a note to 500 characters', async () => {
  const { reporter, target } = await createReportable('user');

  expectFieldError(await postReport(reporter, target, { note: 'x'.repeat(501) }), 'note');
  await postReport(reporter, target, { note: '👨‍👩‍👧'.repeat(500) }).expect(204);
});

describe('the hourly limit', () => {
  async function sendReports(reportCount) {
    const [reporter, ...users] = await createTestUsers(reportCount + 1);
    const targets = users.map((user) => buildTarget('user', user));
    const responses = await Promise.all(targets.map((target) => postReport(reporter, target)));
    return { reporter, targets, refusals: responses.filter((response) => !response.ok) };
  }

  it('accepts 10 of 12 concurrent reports', async () => {
    const { refusals } = await sendReports(12);

    expect(refusals).toHaveLength(2);
    expectError(refusals[0], 429, 'report_limit_reached');
    expect(Number(refusals[0].headers['retry-after'])).toBeGreaterThan(3000);
  });

  it('does not apply to a repeat', async () => {
    const { reporter, targets } = await sendReports(10);

    expect((await postReport(reporter, targets[0])).status).toBe(204);
  });

  it('stops counting a report after an hour', async () => {
    const { reporter, targets } = await sendReports(10);
    await db
      .updateTable('reports')
      .set({ createdAt: sql`now() - interval '61 minutes'` })
      .where('targetId', '=', targets[0].targetId)
      .execute();

    const response = await postReport(reporter, buildTarget('user', await createTestUser()));

    expect(response.status).toBe(204);
  });
});

describe('automatic hiding', () => {
  it('leaves a look with four reports in the feed', async () => {
    const { reporter, target } = await createReportable('look');

    await reportByNewUsers(target, 4);

    expect(await getFeedLookIds(reporter)).toContain(target.targetId);
  });

  it('hides a look after five concurrent reports', { repeats: 3 }, async () => {
    const { author, reporter, target } = await createReportable('look');

    await reportByNewUsers(target, 5);

    expect(await getFeedLookIds(reporter)).not.toContain(target.targetId);
    expect(await getLook(author, target.targetId)).toMatchObject({ hiddenReason: 'under_review' });
  });

  it('does not count dismissed reports', async () => {
    const { author, target } = await createReported('look');
    await postAction(moderator, target, 'dismiss').expect(204);

    await reportByNewUsers(target, 4);

    expect(await getLook(author, target.targetId)).toMatchObject({ status: 'published' });
  });
});
