import { randomUUID } from 'node:crypto';
import { createTestLook } from './looks.js';
import { buildVoiceFields } from './media.js';
import { createTestUsers, type TestUser } from './users.js';

/** Creates a look, its creator and two other users. */
export async function createCommentThread() {
  const [creator, author, reader] = await createTestUsers(3);
  const look = await createTestLook(creator);
  return { creator, author, reader, look, lookId: look.id };
}

/** Returns the pending request, so that a test can expect a refusal. */
export function postComment(author: TestUser, lookId: string, fields = {}) {
  return author.api
    .post(`/looks/${lookId}/comments`)
    .send({ id: randomUUID(), kind: 'text', body: 'Great coat', ...fields });
}

export async function createTestComment(author: TestUser, lookId: string, fields = {}) {
  const response = await postComment(author, lookId, fields).expect(201);
  return response.body;
}

export async function createTestVoiceComment(author: TestUser, lookId: string, fields = {}) {
  return createTestComment(author, lookId, { ...(await buildVoiceFields(author)), ...fields });
}

export async function getCommentPage(viewer: TestUser, lookId: string, query = {}) {
  const response = await viewer.api.get(`/looks/${lookId}/comments`).query(query).expect(200);
  return response.body;
}
