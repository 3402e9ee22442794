import type { IncomingHttpHeaders } from 'node:http';

import { HttpError } from './errors';
import { findUserByToken } from './records';

export const PUBLIC_ROUTE_PATTERN = / \/(health|auth\/(signup|login|magic)|media\/)/;

export function getBearerToken(headers: IncomingHttpHeaders): string {
  return headers.authorization?.replace('Bearer ', '') ?? '';
}

export function authenticateRequest(headers: IncomingHttpHeaders) {
  const user = findUserByToken(getBearerToken(headers));
  if (!user) throw new HttpError(401, 'session_invalid');
  return user;
}
