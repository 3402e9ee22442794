import { findViewer, type Viewer } from '../auth/sessions.js';
import type { DatabaseConnection } from '../database/connection.js';
import { ApiError } from './errors.js';

/**
 * Each level adds a requirement to the one before it.
 * - `anySession`: signed in, even if suspended.
 * - `activeAccount`: not suspended; Profile setup may be unfinished.
 * - `completeProfile`: has a handle.
 * - `moderator`: has the moderator role.
 */
export type AccessLevel = 'anySession' | 'activeAccount' | 'completeProfile' | 'moderator';

export function parseBearerToken(authorizationHeader: string | undefined) {
  return authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
}

export function assertAccess(viewer: Viewer, access: AccessLevel) {
  if (access === 'anySession') return;
  if (viewer.status === 'suspended') {
    throw new ApiError(403, 'account_suspended', `User ${viewer.id} is suspended`);
  }
  if (access === 'activeAccount') return;
  if (viewer.handle === null) {
    throw new ApiError(403, 'profile_incomplete', `User ${viewer.id} has not set a handle`);
  }
  if (access === 'moderator' && viewer.role !== 'moderator') {
    throw new ApiError(403, 'forbidden', `role must be moderator, received ${viewer.role}`);
  }
}

export async function authenticateToken(
  connection: DatabaseConnection,
  token: string | undefined,
  access: AccessLevel,
) {
  const viewer = token ? await findViewer(connection, token) : undefined;
  if (!viewer) throw new ApiError(401, 'session_invalid', 'The bearer token is missing or revoked');
  assertAccess(viewer, access);
  return viewer;
}
