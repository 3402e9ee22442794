import { createTestComment } from './comments.js';
import { createTestLook } from './looks.js';
import { buildVoiceFields } from './media.js';
import { createTestConversation, sendTestMessage } from './messages.js';
import { createTestModerator, createTestUsers, type TestUser } from './users.js';

type Target = { targetType: string; targetId: string };

export async function blockUser(blocker: TestUser, blocked: TestUser) {
  await blocker.api.put(`/users/${blocked.id}/block`).expect(204);
}

/** Returns the pending request, so that a test can expect a refusal. */
export function postReport(reporter: TestUser, target: Target, fields = {}) {
  return reporter.api.post('/reports').send({ ...target, reason: 'spam', ...fields });
}

/** Returns the pending request, so that a test can expect a refusal. */
export function postAction(moderator: TestUser, target: Target, action: string) {
  return moderator.api.post('/moderation/actions').send({ ...target, action });
}

/** Sends concurrent reports, each from a new user. */
export async function reportByNewUsers(target: Target, reporterCount: number) {
  const reporters = await createTestUsers(reporterCount);
  await Promise.all(reporters.map((reporter) => postReport(reporter, target).expect(204)));
}

export async function reportAndModerate(reporter: TestUser, target: Target, action: string) {
  await postReport(reporter, target).expect(204);
  await postAction(await createTestModerator(), target, action).expect(204);
}

export async function findReportGroup(moderator: TestUser, target: Target, state = 'open') {
  const response = await moderator.api
    .get('/moderation/reports')
    .query({ state, limit: 50 })
    .expect(200);
  return response.body.items.find((group) => group.targetId === target.targetId);
}

export function buildTarget(targetType: string, { id }: { id: string }): Target {
  return { targetType, targetId: id };
}

const contentFactories = {
  user: (author) => author,
  look: (author) => createTestLook(author),
  async comment(author, reporter, fields) {
    const look = await createTestLook(reporter);
    return createTestComment(author, look.id, fields);
  },
  async message(sender, recipient, fields) {
    const { conversationId } = await createTestConversation({ sender, recipient });
    return sendTestMessage(sender, conversationId, fields);
  },
};

/** Creates content by a new author that a new reporter can see. */
export async function createReportable(targetType: string, kind = 'text') {
  const [author, reporter] = await createTestUsers(2);
  const fields = kind === 'voice' ? await buildVoiceFields(author) : { body: 'Buy followers' };
  const content = await contentFactories[targetType](author, reporter, fields);
  return { author, reporter, content, target: buildTarget(targetType, content) };
}

/** Creates content with one open report. */
export async function createReported(targetType: string, kind?: string) {
  const reportable = await createReportable(targetType, kind);
  await postReport(reportable.reporter, reportable.target).expect(204);
  return reportable;
}
