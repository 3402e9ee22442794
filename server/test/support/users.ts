import type { Insertable } from 'kysely';
import supertest from 'supertest';
import { createSession } from '../../src/auth/sessions.js';
import type { Users, UserStatus } from '../../src/database/types.generated.js';
import { db, serverUrl } from './server.js';

let createdUserCount = 0;

export function createApiClient(token: string, url = serverUrl) {
  return supertest.agent(url).auth(token, { type: 'bearer' });
}

/** Creates a signed-in user with a complete profile. `user.api` sends requests as that user. */
export async function createTestUser(columns: Insertable<Users> = {}) {
  createdUserCount += 1;
  // The padding keeps one handle from being a prefix of another.
  const handle = columns.handle ?? `user_${String(createdUserCount).padStart(5, '0')}`;
  const email = columns.email ?? `${handle}@example.com`;
  const { id } = await db
    .insertInto('users')
    .values({ email, handle, displayName: 'Test User', ...columns })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { token } = await createSession(db, id);
  return { id, handle, email, token, api: createApiClient(token) };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

export function createTestUsers(userCount: number) {
  return Promise.all(Array.from({ length: userCount }, () => createTestUser()));
}

export function createTestModerator() {
  return createTestUser({ role: 'moderator' });
}

/** Returns the pending request, so that a test can expect a refusal. */
export function putProfile(user: TestUser, fields = {}) {
  return user.api.put('/me/profile').send({ handle: user.handle, displayName: 'Mia', ...fields });
}

export async function getProfile(viewer: TestUser, userId: string) {
  const response = await viewer.api.get(`/users/${userId}`).expect(200);
  return response.body;
}

// The functions below write rows directly, without the side effects of the routes.

export async function setUserStatus(user: TestUser, status: UserStatus) {
  await db.updateTable('users').set({ status }).where('id', '=', user.id).execute();
}

export async function insertBlock(blocker: TestUser, blocked: TestUser) {
  await db.insertInto('blocks').values({ blockerId: blocker.id, blockedId: blocked.id }).execute();
}

export async function insertFollow(follower: TestUser, followee: TestUser) {
  await db
    .insertInto('follows')
    .values({ followerId: follower.id, followeeId: followee.id })
    .execute();
}
