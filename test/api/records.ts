// Records have the shape of API responses, as the signed-in user sees them, and tests may mutate them.
import { randomUUID } from 'node:crypto';

import type { CurrentUser, Look, Media, Session, TagStats } from '../../src/types/api.generated';
import { buildLook, buildUser, type TestUser } from '../support/factories';
import { createTable } from './table';

export const TEST_PASSWORD = 'correct horse battery';

export const users = createTable<TestUser>();
export const passwordsByUserId = createTable<string>();
export const userIdsByToken = createTable<string>();
export const media = createTable<Media>();
export const looks = createTable<Look>();
export const tagStatsByLookId = createTable<TagStats>();

export function addUser(overrides?: Partial<TestUser>, password = TEST_PASSWORD): TestUser {
  const user = buildUser(overrides);
  users.set(user.id, user);
  passwordsByUserId.set(user.id, password);
  return user;
}

/** Adds an account that has not completed Profile setup. */
export function addUserWithoutProfile(
  overrides?: Partial<TestUser>,
  password?: string,
): CurrentUser {
  const user: CurrentUser = addUser(overrides, password);
  user.handle = null;
  user.displayName = null;
  return user;
}

export function addSession(user: CurrentUser): Session {
  const token = randomUUID();
  userIdsByToken.set(token, user.id);
  return { token, user };
}

export function findUserByToken(token: string): TestUser | undefined {
  return users.getAll().find((user) => user.id === userIdsByToken.get(token));
}

export function findUserByEmail(email: string): TestUser | undefined {
  return users.getAll().find((user) => user.email === email);
}

/** Adds a look, and a creator for it unless one is given. The feed serves looks in this order. */
export function addLook({ creator = addUser(), ...overrides }: Partial<Look> = {}): Look {
  const look = buildLook({ creator, ...overrides });
  looks.set(look.id, look);
  return look;
}
