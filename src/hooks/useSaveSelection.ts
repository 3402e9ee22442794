import { useState } from 'react';

import { showSuccessToast } from '../services/toast';
import { enqueueAction } from '../stores/queueStore';
import type { Collection, Look } from '../types/api.generated';
import { getSaveConfirmation } from '../utils/collections';

/** The Save picker's selection. Submitting none saves a new look to "Saved" and unsaves a saved one. */
export function useSaveSelection(look: Look, collections: Collection[]) {
  // Only the user's choices are state, because a refetch can change `look` while the picker is open.
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const current = collections.filter(({ id }) => look.viewerCollectionIds.includes(id));
  const selected = collections.filter(
    ({ id }) => choices[id] ?? look.viewerCollectionIds.includes(id),
  );
  const selectedIds = selected.map(({ id }) => id);
  const isDefaultSave = current.length === 0 && selected.length === 0;
  const targets = isDefaultSave ? collections.filter(({ isDefault }) => isDefault) : selected;

  function toggleCollection(collectionId: string) {
    setChoices((previousChoices) => ({
      ...previousChoices,
      [collectionId]: !selectedIds.includes(collectionId),
    }));
  }

  function submitSelection() {
    for (const collection of collections) {
      const isSaved = targets.includes(collection);
      if (isSaved === current.includes(collection)) continue;
      enqueueAction({ type: 'save', lookId: look.id, collectionId: collection.id, isSaved });
    }
    showSuccessToast(getSaveConfirmation(targets));
  }

  const isUnsaving = current.length > 0 && selected.length === 0;
  return { selectedIds, isUnsaving, toggleCollection, submitSelection };
}
