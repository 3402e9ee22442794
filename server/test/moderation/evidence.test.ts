import { describe, expect, it, vi } from 'vitest';
import { ApiError } from '../../src/http/errors.js';
import { expectError } from '../support/assertions.js';
import { createTestLook, TEST_TAG } from '../support/looks.js';
import { listMediaFiles, uploadTestImage } from '../support/media.js';
import { createTestConversation, sendTestMessage } from '../support/messages.js';
import {
  buildTarget,
  createReportable,
  createReported,
  findReportGroup,
  postReport,
  reportByNewUsers,
} from '../support/safety.js';
import { api, context } from '../support/server.js';
import { createTestModerator, putProfile } from '../support/users.js';

const moderator = await createTestModerator();

describe('the copy of a reported look', () => {
  it('keeps its caption, links and photos after the look is deleted', async () => {
    const { author, target } = await createReported('look');

    await author.api.delete(`/looks/${target.targetId}`).expect(204);

    const { preview, contentStatus } = await findReportGroup(moderator, target);
    expect(contentStatus).toBe('deleted');
    expect(preview).toMatchObject({ caption: 'Test look', photos: [{ tags: [TEST_TAG] }] });
    await moderator.api.get(preview.photos[0].url).expect(200);
    await moderator.api.get(preview.photos[0].thumbnailUrl).expect(200);
  });

  it('is served to moderators only', async () => {
    const { reporter, target } = await createReported('look');

    const { preview } = await findReportGroup(moderator, target);

    expectError(await reporter.api.get(preview.photos[0].url), 403, 'forbidden');
    expectError(await api.get(preview.photos[0].url), 401, 'session_invalid');
  });

  it('is made once while the look is unchanged', async () => {
    const { target } = await createReported('look');
    const fileNames = await listMediaFiles();

    await reportByNewUsers(target, 2);

    expect(await listMediaFiles()).toEqual(fileNames);
  });

  it('is made for each version that was reported', async () => {
    const { author, target } = await createReported('look');
    await author.api.patch(`/looks/${target.targetId}`).send({ caption: 'Edited' }).expect(200);

    await reportByNewUsers(target, 1);

    expect(await findReportGroup(moderator, target)).toMatchObject({
      preview: { caption: 'Edited' },
      earlierPreviews: [{ caption: 'Test look' }],
    });
  });

  it('leaves no file and no report when copying fails', async () => {
    const { reporter, target } = await createReportable('look');
    const fileNames = await listMediaFiles();
    const { copyAsEvidence } = context.mediaStorage;
    vi.spyOn(context.mediaStorage, 'copyAsEvidence')
      .mockImplementationOnce(copyAsEvidence)
      .mockRejectedValueOnce(new ApiError(503, 'storage_unavailable', 'Simulated full disk'));

    expectError(await postReport(reporter, target), 503, 'storage_unavailable');

    expect(await listMediaFiles()).toEqual(fileNames);
    expect(await findReportGroup(moderator, target)).toBeUndefined();
  });
});

describe.each(['comment', 'message'])('the copy of a reported %s', (targetType) => {
  it('contains its text', async () => {
    const { target } = await createReported(targetType);

    const { preview } = await findReportGroup(moderator, target);

    expect(preview).toEqual({ kind: 'text', body: 'Buy followers' });
  });

  it('contains audio that a moderator can download', async () => {
    const { target } = await createReported(targetType, 'voice');

    const { preview } = await findReportGroup(moderator, target);

    expect(preview).toMatchObject({ kind: 'voice', durationSec: 3 });
    await moderator.api.get(preview.audioUrl).expect(200);
  });
});

it('previews a message that shares a look as that look', async () => {
  const { sender, recipient, conversationId } = await createTestConversation();
  const look = await createTestLook(undefined, { caption: 'Shared' });
  const message = await sendTestMessage(sender, conversationId, { kind: 'look', lookId: look.id });
  const target = buildTarget('message', message);

  await postReport(recipient, target).expect(204);

  expect(await findReportGroup(moderator, target)).toMatchObject({
    preview: { caption: 'Shared' },
  });
});

it('keeps a reported profile and its avatar after the profile is edited', async () => {
  const { author, reporter, target } = await createReportable('user');
  const avatar = await uploadTestImage(author, 'avatar');
  await putProfile(author, { displayName: 'Offensive', avatarMediaId: avatar.id }).expect(200);
  await postReport(reporter, target).expect(204);

  await putProfile(author, { displayName: 'Harmless', avatarMediaId: null }).expect(200);

  const { preview } = await findReportGroup(moderator, target);
  expect(preview).toMatchObject({ kind: 'profile', displayName: 'Offensive' });
  await moderator.api.get(preview.avatarUrl).expect(200);
});
