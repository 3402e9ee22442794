import type { CoreContext } from '../context.js';
import type { Database } from '../database/connection.js';
import type { UserRole, UserStatus } from '../database/types.generated.js';
import { disconnectSession } from '../realtime/rooms.js';
import { getCurrentUser } from '../users/queries.js';
import { generateToken, hashSecret } from './secrets.js';

/** The signed-in user of a request or socket. */
export type Viewer = {
  id: string;
  handle: string | null;
  role: UserRole;
  status: UserStatus;
  sessionId: string;
};

export function findViewer(db: Database, token: string): Promise<Viewer | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.handle', 'users.role', 'users.status', 'sessions.id as sessionId'])
    .where('sessions.tokenHash', '=', hashSecret(token))
    .where('users.status', '<>', 'deleted')
    .executeTakeFirst();
}

/** `emailProvenAt` is given when the session starts from a magic link or code. */
export async function createSession(db: Database, userId: string, emailProvenAt?: Date) {
  const token = generateToken();
  await db
    .insertInto('sessions')
    .values({ userId, tokenHash: hashSecret(token), emailProvenAt })
    .execute();
  return { token, user: await getCurrentUser(db, userId) };
}

/** Ends the session and closes its sockets. Its push token is deleted by cascade. */
export async function revokeSession({ db, io }: CoreContext, sessionId: string) {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  disconnectSession(io, sessionId);
}
