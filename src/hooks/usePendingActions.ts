import { useShallow } from 'zustand/react/shallow';

import { countAddedThings } from '../stores/lookCache';
import { useQueueStore } from '../stores/queueStore';
import type { Look } from '../types/api.generated';
import { applyActionToLook, type QueuedAction } from '../utils/queuedActions';

/** Returns the queued actions that match `predicate`, and re-renders only when those change. */
export function usePendingActions(predicate: (action: QueuedAction) => boolean): QueuedAction[] {
  return useQueueStore(
    useShallow((state) => state.entries.map((entry) => entry.action).filter(predicate)),
  );
}

/** Returns the look with the viewer's queued votes and saves applied. */
export function useLookWithPendingActions(look: Look): Look {
  const actions = usePendingActions((action) => 'lookId' in action && action.lookId === look.id);
  return actions.reduce(applyActionToLook, look);
}

/** Counts the looks whose last queued action is a vote, so an undone vote does not count. */
export function usePendingVoteCount(): number {
  return useQueueStore(({ entries }) => {
    const valueByLookId = new Map(
      entries.flatMap(({ action }) =>
        action.type === 'vote' ? [[action.lookId, action.value] as const] : [],
      ),
    );
    return [...valueByLookId.values()].filter((value) => value !== null).length;
  });
}

/** Returns the net number of THINGs that the queued votes add, in total or for one creator. */
export function usePendingThingCount(creatorId?: string): number {
  return useQueueStore(({ entries }) => {
    const actions = entries.map((entry) => entry.action);
    return countAddedThings(actions, creatorId);
  });
}
