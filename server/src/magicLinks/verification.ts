import { subMinutes } from 'date-fns/subMinutes';
import { hashPassword } from '../auth/passwords.js';
import { hashSecret } from '../auth/secrets.js';
import { isEmailReserved } from '../auth/service.js';
import { createSession, type Viewer } from '../auth/sessions.js';
import type { CoreContext } from '../context.js';
import type { Database } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import { disconnectSession } from '../realtime/rooms.js';
import { getCurrentUser, lockUsers } from '../users/queries.js';
import type { MagicProof } from './schemas.js';
import { consumeMagicToken } from './tokens.js';

const PROOF_LIFETIME_MINUTES = 15;

/** Also locks the user's row, through the update that a conflict causes. */
async function findOrCreateUser(transaction: Database, email: string) {
  const user = await transaction
    .insertInto('users')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'emailVerifiedAt', 'passwordHash'])
    .executeTakeFirstOrThrow();
  if (await isEmailReserved(transaction, email)) {
    throw new ApiError(403, 'account_suspended', 'email is reserved by a suspended account');
  }
  return user;
}

/** Keeps the caller's session if it is the user's own, so that its sockets and push token stay. */
async function startProvenSession(transaction: Database, userId: string, callerToken = '') {
  const emailProvenAt = new Date();
  const callerSession = await transaction
    .updateTable('sessions')
    .set({ emailProvenAt })
    .where('userId', '=', userId)
    .where('tokenHash', '=', hashSecret(callerToken))
    .returning('id')
    .executeTakeFirst();
  if (!callerSession) return createSession(transaction, userId, emailProvenAt);
  return { token: callerToken, user: await getCurrentUser(transaction, userId) };
}

function deleteOtherSessions(transaction: Database, userId: string, keptTokenHash: string) {
  return transaction
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '<>', keptTokenHash)
    .returning('id')
    .execute();
}

/**
 * Consumes a link or code and signs its address in. Anyone can sign up with any address, so the
 * first proof removes the password and the sessions that came before it.
 */
export async function verifyEmail(
  { db, io }: CoreContext,
  proof: MagicProof,
  callerToken?: string,
) {
  const { deletedSessions, ...result } = await db.transaction().execute(async (transaction) => {
    const { email, purpose } = await consumeMagicToken(transaction, proof);
    const user = await findOrCreateUser(transaction, email);
    const isFirstProof = user.emailVerifiedAt === null;
    if (isFirstProof) {
      await transaction
        .updateTable('users')
        .set({ emailVerifiedAt: new Date(), passwordHash: null })
        .where('id', '=', user.id)
        .execute();
    }
    const session = await startProvenSession(transaction, user.id, callerToken);
    return {
      ...session,
      purpose,
      isPasswordCleared: isFirstProof && user.passwordHash !== null,
      deletedSessions: isFirstProof
        ? await deleteOtherSessions(transaction, user.id, hashSecret(session.token))
        : [],
    };
  });
  for (const { id } of deletedSessions) disconnectSession(io, id);
  return result;
}

function requireProvenSession(transaction: Database, sessionId: string) {
  const message = `Session ${sessionId} has no link or code verification from the last ${PROOF_LIFETIME_MINUTES} minutes`;
  return transaction
    .selectFrom('sessions')
    .select('tokenHash')
    .where('id', '=', sessionId)
    .where('emailProvenAt', '>', subMinutes(new Date(), PROOF_LIFETIME_MINUTES))
    .executeTakeFirstOrThrow(() => new ApiError(403, 'verification_required', message));
}

export async function setPassword({ db, io }: CoreContext, viewer: Viewer, password: string) {
  const passwordHash = await hashPassword(password);
  const deletedSessions = await db.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [viewer.id]);
    const { tokenHash } = await requireProvenSession(transaction, viewer.sessionId);
    await transaction
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', viewer.id)
      .execute();
    return deleteOtherSessions(transaction, viewer.id, tokenHash);
  });
  for (const { id } of deletedSessions) disconnectSession(io, id);
  return getCurrentUser(db, viewer.id);
}
