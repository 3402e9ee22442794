import { describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { getLook } from '../support/looks.js';
import {
  buildTarget,
  createReportable,
  createReported,
  findReportGroup,
  postAction,
  reportByNewUsers,
} from '../support/safety.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { createTestModerator } from '../support/users.js';

const moderator = await createTestModerator();

async function createAutoHiddenLook() {
  const reportable = await createReportable('look');
  await reportByNewUsers(reportable.target, 5);
  return reportable;
}

function findResolvedGroup(target) {
  return findReportGroup(moderator, target, 'resolved');
}

describe('dismiss', () => {
  it('moves the target to the resolved list, with who acted and when', async () => {
    const { target } = await createReported('user');

    await postAction(moderator, target, 'dismiss').expect(204);

    expect(await findReportGroup(moderator, target)).toBeUndefined();
    expect(await findResolvedGroup(target)).toMatchObject({
      reports: [{ state: 'dismissed' }],
      history: [
        { action: 'dismiss', moderator: { id: moderator.id }, createdAt: expect.any(String) },
      ],
    });
  });

  it('restores an auto-hidden look', async () => {
    const { reporter, target } = await createAutoHiddenLook();

    await postAction(moderator, target, 'dismiss').expect(204);

    expect(await getLook(reporter, target.targetId)).toMatchObject({ status: 'published' });
  });

  it('succeeds for only one of two moderators who act at once', async () => {
    const { target } = await createReported('user');
    const moderators = [moderator, await createTestModerator()];

    const responses = await Promise.all(
      moderators.map((user) => postAction(user, target, 'dismiss')),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});

describe('hide', () => {
  it('shows a look to its creator as removed', async () => {
    const { author, target } = await createAutoHiddenLook();

    await postAction(moderator, target, 'hide').expect(204);

    expect(await getLook(author, target.targetId)).toMatchObject({ hiddenReason: 'removed' });
  });

  it.each(['look', 'comment', 'message'])('of a %s is reversed by restore', async (targetType) => {
    const { target } = await createReported(targetType);
    await postAction(moderator, target, 'hide').expect(204);
    expect(await findResolvedGroup(target)).toMatchObject({
      contentStatus: 'removed',
      availableActions: ['restore', 'suspend'],
    });

    await postAction(moderator, target, 'restore').expect(204);

    expect(await findResolvedGroup(target)).toMatchObject({
      contentStatus: 'visible',
      history: [{ action: 'restore' }, { action: 'hide' }],
    });
  });

  it('is refused for a user', async () => {
    const { target } = await createReported('user');

    expectError(await postAction(moderator, target, 'hide'), 409, 'moderation_conflict');
  });

  it('is refused for content that nobody reported', async () => {
    const { target } = await createReportable('message');

    expectError(await postAction(moderator, target, 'hide'), 404, 'not_found');
  });
});

describe('suspend', () => {
  it("closes the author's sockets and leaves them only the notice", async () => {
    const { author, target } = await createReported('comment');
    const disconnection = waitForEvent(await connectSocket(author), 'disconnect');

    await postAction(moderator, target, 'suspend').expect(204);

    expect(await disconnection).toBe('io server disconnect');
    expect((await author.api.get('/me')).body.status).toBe('suspended');
    expectError(await author.api.get('/feed'), 403, 'account_suspended');
  });

  it('is reversed by unsuspend, which leaves an auto-hidden look removed', async () => {
    const { author, target } = await createAutoHiddenLook();
    await postAction(moderator, target, 'suspend').expect(204);

    await postAction(moderator, target, 'unsuspend').expect(204);

    expect(await getLook(author, target.targetId)).toMatchObject({ hiddenReason: 'removed' });
  });

  it("is refused for the moderator's own account", async () => {
    const target = buildTarget('user', moderator);
    await reportByNewUsers(target, 1);

    expectError(await postAction(moderator, target, 'suspend'), 409, 'moderation_conflict');
  });
});

describe('what its owner deleted', () => {
  it.each(['dismiss', 'hide', 'suspend'])('stays deleted after %s', async (action) => {
    const { author, target } = await createAutoHiddenLook();
    await author.api.delete(`/looks/${target.targetId}`).expect(204);

    await postAction(moderator, target, action).expect(204);

    expect(await findResolvedGroup(target)).toMatchObject({ contentStatus: 'deleted' });
  });

  it.each(['look', 'comment'])('cannot be restored: a %s', async (targetType) => {
    const { author, target } = await createReported(targetType);
    await author.api.delete(`/${targetType}s/${target.targetId}`).expect(204);
    await postAction(moderator, target, 'hide').expect(204);

    expectError(await postAction(moderator, target, 'restore'), 409, 'moderation_conflict');
  });

  it.each(['suspend', 'unsuspend'])('refuses %s: an account', async (action) => {
    const { author, target } = await createReported('user');
    await author.api.delete('/me').expect(204);

    expectError(await postAction(moderator, target, action), 409, 'moderation_conflict');
  });
});
