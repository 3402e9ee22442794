import { focusManager, onlineManager } from '@tanstack/react-query';

import { hasErrorCode, isRefusal } from '../services/api/apiError';
import { sendQueueEntry } from '../services/api/queueApi';
import type { QueueEntry } from '../utils/queuedActions';
import { handleAcceptedAction, handleRefusedAction } from './queueResults';
import { persistQueue, removeQueueEntry, useQueueStore } from './queueStore';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Sends the signed-in user's queue, one entry at a time and in order, until the returned function
 * is called.
 */
export function startQueueReplay(): () => void {
  let isStopped = false;
  let isSending = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Rejects when the entry has to be sent again. */
  async function sendEntry(entry: QueueEntry): Promise<void> {
    const { queueId } = useQueueStore.getState();
    // The store holds another queue once its user has signed out.
    const isQueueActive = () => !isStopped && useQueueStore.getState().queueId === queueId;

    await persistQueue();
    if (!isQueueActive()) return;
    try {
      await sendQueueEntry(queueId, entry);
      if (!isQueueActive()) return;
      handleAcceptedAction(entry.action);
    } catch (error) {
      if (!isRefusal(error) || hasErrorCode(error, 'session_invalid')) throw error;
      if (!isQueueActive()) return;
      handleRefusedAction(entry.action, error);
    }
    removeQueueEntry(entry.sequenceNumber);
  }

  async function sendNextEntry(): Promise<void> {
    const [entry] = useQueueStore.getState().entries;
    if (!entry || isStopped || isSending || retryTimer) return;

    isSending = true;
    try {
      await sendEntry(entry);
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } catch {
      scheduleRetry();
    }
    isSending = false;
    void sendNextEntry();
  }

  function scheduleRetry(): void {
    if (isStopped) return;
    retryTimer = setTimeout(retryNow, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function retryNow(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    void sendNextEntry();
  }

  const unsubscribeFunctions = [
    useQueueStore.subscribe(() => void sendNextEntry()),
    onlineManager.subscribe(retryNow),
    focusManager.subscribe(retryNow),
  ];
  void sendNextEntry();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
