import { randomUUID } from 'node:crypto';

import type { MagicProof, MagicPurpose } from '../../../src/types/api.generated';
import { getBearerToken } from '../authentication';
import { HttpError } from '../errors';
import {
  addSession,
  addUserWithoutProfile,
  findUserByEmail,
  findUserByToken,
  passwordsByUserId,
} from '../records';
import { createTable } from '../table';
import type { RouteHandlers } from '../types';

export const MAGIC_CODE = '481902';

type MagicLink = { email: string; purpose: MagicPurpose; isPasswordCleared: boolean };

const magicLinksByToken = createTable<MagicLink>();

/** Returns the deep link that the landing page would open. */
export function addMagicLink(email: string, overrides?: Partial<MagicLink>): string {
  const token = randomUUID();
  magicLinksByToken.set(token, {
    email,
    purpose: 'sign_in',
    isPasswordCleared: false,
    ...overrides,
  });
  return `swingtag://?token=${token}`;
}

function getMagicLink(proof: MagicProof): MagicLink {
  if ('token' in proof) return magicLinksByToken.getOrThrow(proof.token);
  const magicLink = magicLinksByToken.getAll().findLast(({ email }) => email === proof.email);
  if (!magicLink || proof.code !== MAGIC_CODE) throw new HttpError(401, 'magic_code_invalid');
  return magicLink;
}

export const accountRoutes: RouteHandlers = {
  'POST /auth/magic': ({ body }) => void addMagicLink(body.email, body),

  // Only a browser opens the landing page.
  'GET /auth/magic/link': () => '',

  'POST /auth/magic/preview': ({ body }) => ({ email: getMagicLink(body).email }),

  'POST /auth/magic/verify': ({ body, headers }) => {
    const { email, ...outcome } = getMagicLink(body);
    const user = findUserByEmail(email) ?? addUserWithoutProfile({ email, hasPassword: false });
    const token = getBearerToken(headers);
    const session = findUserByToken(token) === user ? { token, user } : addSession(user);
    return { ...session, ...outcome };
  },

  'PUT /me/password': ({ viewer, body }) => {
    passwordsByUserId.set(viewer.id, body.password);
    return Object.assign(viewer, { hasPassword: true });
  },
};
