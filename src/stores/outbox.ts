import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { hasErrorCode } from '../services/api/apiError';
import { getErrorMessage } from '../services/api/errorMessages';
import { uploadMedia } from '../services/api/mediaApi';
import { getAppServices } from '../services/appServices';
import { showErrorToast } from '../services/toast';
import { parseThreadKey } from '../utils/threadKeys';
import {
  discardComposerDraft,
  type OutboxItem,
  type Submission,
  useComposerStore,
} from './composerStore';
import { isThreadOpen } from './openThreads';

export type DeliveryRequest =
  | { id: string; kind: 'text'; body: string }
  | { id: string; kind: 'voice'; mediaId: string; waveform: number[] };

/** Posts one item. The server must treat a repeated `request.id` as the same item. */
export type Deliver = (request: DeliveryRequest, quotedId?: string) => Promise<unknown>;

/** Not persisted: an item that was being sent when the app closed offers Retry after a restart. */
export const useSendingStore = create<{ itemIds: string[] }>(() => ({ itemIds: [] }));

const lastDeliveryByThread = new Map<string, Promise<void>>();

function findItem(itemId: string): OutboxItem | undefined {
  return useComposerStore.getState().outbox.find(({ id }) => id === itemId);
}

function updateItem(itemId: string, changes: Partial<OutboxItem>): void {
  useComposerStore.setState(({ outbox }) => ({
    outbox: outbox.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
  }));
}

export function addOutboxItem(threadKey: string, submission: Submission): OutboxItem {
  const item = { ...submission, id: randomUUID(), threadKey, createdAt: new Date().toISOString() };
  useComposerStore.setState(({ outbox }) => ({ outbox: [...outbox, item] }));
  return item;
}

export async function removeOutboxItem({ id, content }: OutboxItem): Promise<void> {
  useComposerStore.setState(({ outbox }) => ({ outbox: outbox.filter((item) => item.id !== id) }));
  if (content.kind === 'voice') await getAppServices().fileStorage.deleteFile(content.clip.path);
}

/** Deletes a thread's draft and unsent items, with their clips. */
export async function discardThread(threadKey: string): Promise<void> {
  const items = useComposerStore.getState().outbox.filter((item) => item.threadKey === threadKey);
  await Promise.all([discardComposerDraft(threadKey), ...items.map(removeOutboxItem)]);
}

function recordFailure(itemId: string, error: unknown): void {
  const errorMessage = hasErrorCode(error, 'network_error')
    ? 'Sending needs a connection.'
    : getErrorMessage(error);
  updateItem(itemId, { errorMessage });
  const item = findItem(itemId);
  if (!item || isThreadOpen(item.threadKey)) return;
  const { contentName } = parseThreadKey(item.threadKey);
  showErrorToast(`Your ${contentName} wasn't sent. Retry it from Messages.`);
}

async function deliverItem(itemId: string, deliver: Deliver): Promise<void> {
  // The item is gone after a sign-out, and must not be sent as the next user.
  const item = findItem(itemId);
  if (!item) return;
  const { id, content, mediaId, quote } = item;

  if (content.kind === 'text') {
    await deliver({ id, ...content }, quote?.id);
  } else if (mediaId) {
    await deliver({ id, kind: 'voice', mediaId, waveform: content.clip.waveform }, quote?.id);
  } else {
    const media = await uploadMedia('voice', content.clip.path);
    updateItem(id, { mediaId: media.id });
    return deliverItem(id, deliver);
  }
  await removeOutboxItem(item);
}

async function attemptDelivery(itemId: string, deliver: Deliver): Promise<void> {
  const wasUploaded = findItem(itemId)?.mediaId !== undefined;
  try {
    await deliverItem(itemId, deliver);
  } catch (error) {
    if (wasUploaded && hasErrorCode(error, 'media_expired')) {
      updateItem(itemId, { mediaId: undefined });
      return attemptDelivery(itemId, deliver);
    }
    recordFailure(itemId, error);
  }
}

/** Sends a thread's items one at a time, so that text never overtakes a clip that is uploading. */
export function sendOutboxItem({ id, threadKey }: OutboxItem, deliver: Deliver): void {
  useSendingStore.setState(({ itemIds }) => ({ itemIds: [...itemIds, id] }));
  const delivery = Promise.resolve(lastDeliveryByThread.get(threadKey)).then(async () => {
    await attemptDelivery(id, deliver);
    useSendingStore.setState(({ itemIds }) => ({
      itemIds: itemIds.filter((itemId) => itemId !== id),
    }));
  });
  lastDeliveryByThread.set(threadKey, delivery);
}
