import { hasUnsentComposerData } from './composerStore';
import { hasLookDraft } from './lookDraftStore';
import { useQueueStore } from './queueStore';

/** Names, in the user's words, each kind of data that exists only on this device. */
export function listUnsentData(): string[] {
  return [
    useQueueStore.getState().entries.length > 0 && 'Unsent votes, saves or follows',
    hasLookDraft() && 'Your draft look',
    hasUnsentComposerData() && 'Unsent comments or messages',
  ].filter((description) => description !== false);
}
