import type { Database } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import { hashPassword, verifyPassword } from './passwords.js';
import type { Credentials } from './schemas.js';
import { hashSecret } from './secrets.js';
import { createSession } from './sessions.js';

/** The address of an account that was deleted while suspended cannot be registered again. */
export async function isEmailReserved(db: Database, email: string) {
  const reservation = await db
    .selectFrom('reservedEmails')
    .select('emailHash')
    .where('emailHash', '=', hashSecret(email))
    .executeTakeFirst();
  return reservation !== undefined;
}

export async function signUp(db: Database, { email, password }: Credentials) {
  const passwordHash = await hashPassword(password);

  return db.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({ email, passwordHash })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user || (await isEmailReserved(transaction, email))) {
      throw new ApiError(409, 'email_taken', 'email belongs to an existing account', {
        fields: { email: 'This e-mail already has an account' },
      });
    }
    return createSession(transaction, user.id);
  });
}

function createCredentialsError() {
  return new ApiError(401, 'credentials_invalid', 'email and password match no account');
}

export async function logIn(db: Database, { email, password }: Credentials) {
  const user = await db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .where('status', '<>', 'deleted')
    .executeTakeFirst();
  if (!user?.passwordHash || !(await verifyPassword(user.passwordHash, password))) {
    throw createCredentialsError();
  }

  return db.transaction().execute(async (transaction) => {
    // A password that was changed or cleared during verification must not start a session.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(createCredentialsError);
    return createSession(transaction, user.id);
  });
}
