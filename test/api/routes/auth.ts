import { getBearerToken } from '../authentication';
import { HttpError } from '../errors';
import {
  addSession,
  addUserWithoutProfile,
  findUserByEmail,
  passwordsByUserId,
  userIdsByToken,
} from '../records';
import type { RouteHandlers } from '../types';

export const authRoutes: RouteHandlers = {
  'POST /auth/signup': ({ body: { email, password } }) => {
    if (findUserByEmail(email)) throw new HttpError(409, 'email_taken');
    return addSession(addUserWithoutProfile({ email }, password));
  },

  'POST /auth/login': ({ body: { email, password } }) => {
    const user = findUserByEmail(email);
    if (!user || passwordsByUserId.get(user.id) !== password) {
      throw new HttpError(401, 'credentials_invalid');
    }
    return addSession(user);
  },

  'POST /auth/logout': ({ headers }) => {
    userIdsByToken.delete(getBearerToken(headers));
  },
};
