import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { operations } from '../support/operations.js';
import { api } from '../support/server.js';
import { createTestUser, putProfile } from '../support/users.js';

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/magic',
  'GET /auth/magic/link',
  'POST /auth/magic/preview',
  'POST /auth/magic/verify',
  'GET /media/{fileName}',
];
const SUSPENSION_NOTICE_ROUTES = ['GET /me', 'DELETE /me', 'POST /auth/logout'];

const privateOperations = operations.filter(({ name }) => !PUBLIC_ROUTES.includes(name));
const regularUser = await createTestUser();
const suspendedModerator = await createTestUser({ role: 'moderator', status: 'suspended' });

function sendRequest(client, { method, path }) {
  return client[method](path.replaceAll(/\{\w+\}/g, randomUUID()));
}

it('documents exactly the expected routes as public', () => {
  const publicOperations = operations.filter(({ access }) => access === 'public');

  expect(new Set(publicOperations.map(({ name }) => name))).toEqual(new Set(PUBLIC_ROUTES));
});

it.each(privateOperations)('$name refuses a missing session', async (operation) => {
  expectError(await sendRequest(api, operation), 401, 'session_invalid');
});

it.each(privateOperations.filter(({ name }) => !SUSPENSION_NOTICE_ROUTES.includes(name)))(
  '$name refuses a suspended user',
  async (operation) => {
    expectError(await sendRequest(suspendedModerator.api, operation), 403, 'account_suspended');
  },
);

it.each(operations.filter(({ path }) => path.startsWith('/moderation/')))(
  '$name refuses a non-moderator',
  async (operation) => {
    expectError(await sendRequest(regularUser.api, operation), 403, 'forbidden');
  },
);

it('ignores a role in a profile update', async () => {
  const response = await putProfile(regularUser, { role: 'moderator' }).expect(200);

  expect(response.body.role).toBe('user');
});
