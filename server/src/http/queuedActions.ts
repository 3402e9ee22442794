import { z } from 'zod';
import type { Database } from '../database/connection.js';
import { idSchema } from './schemas.js';

/** The headers of a route that the app replays from its offline queue. */
export const queueHeadersSchema = z
  .object({
    'x-queue-id': idSchema.optional(),
    'x-sequence-number': z
      .string()
      .regex(/^\d{1,9}$/)
      .transform(Number)
      .optional(),
  })
  .refine(
    (headers) =>
      (headers['x-queue-id'] === undefined) === (headers['x-sequence-number'] === undefined),
    'X-Queue-Id and X-Sequence-Number must be sent together',
  );

export type QueueHeaders = z.infer<typeof queueHeadersSchema>;

/** Records the sequence number. Returns false if it, or a later one, is already recorded. */
async function advanceSequence(db: Database, userId: string, headers: QueueHeaders) {
  const { 'x-queue-id': queueId, 'x-sequence-number': lastSequenceNumber } = headers;
  if (queueId === undefined || lastSequenceNumber === undefined) return true;

  const advancedRow = await db
    .insertInto('queueSequences')
    .values({ userId, queueId, lastSequenceNumber })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'queueId'])
        .doUpdateSet({ lastSequenceNumber })
        .where('queueSequences.lastSequenceNumber', '<', lastSequenceNumber),
    )
    .returning('queueId')
    .executeTakeFirst();
  return advancedRow !== undefined;
}

/** Runs `action` atomically with recording its sequence number. A replay returns undefined. */
export function applyQueuedAction<Result>(
  db: Database,
  userId: string,
  headers: QueueHeaders,
  action: (transaction: Database) => Promise<Result>,
) {
  return db.transaction().execute(async (transaction) => {
    const isNewAction = await advanceSequence(transaction, userId, headers);
    return isNewAction ? action(transaction) : undefined;
  });
}
