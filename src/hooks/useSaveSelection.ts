import { useState } from 'react';

import { showSuccessToast } from '../services/toast';
import { enqueueAction } from '../stores/queueStore';
import type { Collection, Look } from '../types/api.generated';
import { getSaveConfirmation } from '../utils/collections';

/** The Save picker's selection. Submitting none saves a new look to "Saved" and unsaves a saved one. */
export function useSaveSelection(look: Look, collections: Collection[]) {
  const [selectedIds, setSelectedIds] = useState(look.viewerCollectionIds);
  const current = collections.filter(({ id }) => look.viewerCollectionIds.includes(id));
  const selected = collections.filter(({ id }) => selectedIds.includes(id));
  const isDefaultSave = current.length === 0 && selected.length === 0;
  const targets = isDefaultSave ? collections.filter(({ isDefault }) => isDefault) : selected;

  function toggleCollection(collectionId: string) {
    setSelectedIds((ids) =>
      ids.includes(collectionId) ? ids.filter((id) => id !== collectionId) : [...ids, collectionId],
    );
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
