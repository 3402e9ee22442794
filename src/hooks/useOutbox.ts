import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type OutboxItem, type Submission, useComposerStore } from '../stores/composerStore';
import { registerOpenThread } from '../stores/openThreads';
import { addOutboxItem, type Deliver, removeOutboxItem, sendOutboxItem } from '../stores/outbox';

function isListed(item: OutboxItem, serverItems: { id: string }[] = []) {
  return serverItems.some(({ id }) => id === item.id);
}

/**
 * A thread's unsent items, oldest first. An item that appears among `serverItems` was delivered,
 * even if its response was lost, and leaves the outbox.
 */
export function useOutbox(threadKey: string, deliver: Deliver, serverItems?: { id: string }[]) {
  const items = useComposerStore(
    useShallow(({ outbox }) => outbox.filter((item) => item.threadKey === threadKey)),
  );

  useFocusEffect(useCallback(() => registerOpenThread(threadKey), [threadKey]));

  useEffect(() => {
    for (const item of items) {
      if (isListed(item, serverItems)) void removeOutboxItem(item);
    }
  }, [items, serverItems]);

  return {
    items: items.filter((item) => !isListed(item, serverItems)),
    send: (submission: Submission) => sendOutboxItem(addOutboxItem(threadKey, submission), deliver),
    retry: (item: OutboxItem) => sendOutboxItem(item, deliver),
  };
}
