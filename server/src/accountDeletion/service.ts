import { sql } from 'kysely';
import { hashSecret } from '../auth/secrets.js';
import type { CoreContext } from '../context.js';
import type { JobName } from '../jobs/jobs.js';
import { disconnectUser } from '../realtime/rooms.js';

const PURGE_JOB_NAME: JobName = 'purge-expired-data';

/** Erases the personal details, ends every session and queues the job that removes the content. */
export async function deleteAccount({ db, io }: CoreContext, userId: string) {
  await db.transaction().execute(async (transaction) => {
    const { email, status } = await transaction
      .selectFrom('users')
      .select(['email', 'status'])
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    // A concurrent request has deleted the account.
    if (email === null) return;

    if (status === 'suspended') {
      await transaction
        .insertInto('reservedEmails')
        .values({ emailHash: hashSecret(email) })
        .execute();
    }
    await transaction
      .updateTable('users')
      .set({
        status: 'deleted',
        deletedAt: sql`now()`,
        email: null,
        emailVerifiedAt: null,
        passwordHash: null,
        handle: null,
        displayName: null,
        bio: null,
        avatarPath: null,
      })
      .where('id', '=', userId)
      .execute();
    await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
    await transaction.deleteFrom('magicTokens').where('email', '=', email).execute();
    // The key merges this run with one that is already waiting.
    await sql`select graphile_worker.add_job(${PURGE_JOB_NAME}, job_key => ${PURGE_JOB_NAME})`.execute(
      transaction,
    );
  });
  disconnectUser(io, userId);
}
