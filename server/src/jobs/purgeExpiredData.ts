import { sql } from 'kysely';
import { purgeDeletedAccounts } from '../accountDeletion/purge.js';
import type { StorageContext } from '../context.js';
import { deleteExpiredUploads } from '../media/service.js';
import { deleteExpiredEvidence } from '../moderation/evidence.js';

async function deleteExpiredMagicTokens({ db }: StorageContext) {
  await db
    .deleteFrom('magicTokens')
    .where('expiresAt', '<', sql<Date>`now()`)
    .execute();
}

export async function purgeExpiredData(context: StorageContext) {
  await deleteExpiredMagicTokens(context);
  await deleteExpiredUploads(context);
  await deleteExpiredEvidence(context);
  await purgeDeletedAccounts(context);
}
