import { sql } from 'kysely';
import type { CoreContext } from '../context.js';
import type { Database, DatabaseConnection } from '../database/connection.js';
import { executePreparedQuery } from '../database/preparedQueries.js';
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

export async function findViewer(
  { pool, db }: DatabaseConnection,
  token: string,
): Promise<Viewer | undefined> {
  const [viewer] = await executePreparedQuery(pool, {
    name: 'findViewer',
    values: { tokenHash: hashSecret(token) },
    build: (getPlaceholder) =>
      db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .select(['users.id', 'handle', 'role', 'status', 'sessions.id as sessionId'])
        .where('tokenHash', '=', getPlaceholder('tokenHash'))
        .where('status', '<>', sql.lit('deleted')),
  });
  return viewer;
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
