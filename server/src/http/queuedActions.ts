import { sql, type Expression } from 'kysely';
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

/** Records the sequence number, and evaluates to false for a replay. Without a queue it is true. */
export function advanceQueueSequence(
  userId: string | Expression<string>,
  queueId: string | undefined | Expression<unknown>,
  sequenceNumber: number | undefined | Expression<unknown>,
) {
  return sql<boolean>`advance_queue_sequence(${userId}, ${queueId}, ${sequenceNumber})`;
}

/** Runs `action` atomically with recording its sequence number. A replay returns undefined. */
export function applyQueuedAction<Result>(
  db: Database,
  userId: string,
  headers: QueueHeaders,
  action: (transaction: Database) => Promise<Result>,
) {
  return db.transaction().execute(async (transaction) => {
    const advance = advanceQueueSequence(
      userId,
      headers['x-queue-id'],
      headers['x-sequence-number'],
    );
    const { isNewAction } = await transaction
      .selectNoFrom(advance.as('isNewAction'))
      .executeTakeFirstOrThrow();
    return isNewAction ? action(transaction) : undefined;
  });
}
