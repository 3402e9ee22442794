import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { type QueuedAction, queueEntrySchema } from '../utils/queuedActions';
import { createUserStore } from './createUserStore';

// One record, so that a sequence number is never reused under the same queueId.
const queueSchema = z.object({
  queueId: z.string(),
  nextSequenceNumber: z.int(),
  entries: z.array(queueEntrySchema),
});

/** Votes, saves and follows that the server has not acknowledged, oldest first. */
export const useQueueStore = createUserStore('queue', queueSchema, () => ({
  queueId: randomUUID(),
  nextSequenceNumber: 1,
  entries: [],
}));

export function enqueueAction(action: QueuedAction): void {
  useQueueStore.setState(({ entries, nextSequenceNumber }) => ({
    entries: [...entries, { sequenceNumber: nextSequenceNumber, action }],
    nextSequenceNumber: nextSequenceNumber + 1,
  }));
}

export function removeQueueEntry(sequenceNumber: number): void {
  useQueueStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.sequenceNumber !== sequenceNumber),
  }));
}

/** Resolves once the current record is on disk. */
export async function persistQueue(): Promise<void> {
  // The persist middleware returns its storage write from setState.
  await useQueueStore.setState({});
}
