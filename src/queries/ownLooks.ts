import { useMutation } from '@tanstack/react-query';

import { updateLook } from '../services/api/looksApi';
import { refreshQueries } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { showSuccessToast } from '../services/toast';
import { refreshLookLists, updateCachedLook } from '../stores/lookCache';
import type { UpdateLookRequest } from '../types/api.generated';

export function useUpdateLook(lookId: string) {
  return useMutation({
    mutationFn: (request: UpdateLookRequest) => updateLook(lookId, request),
    onSuccess: (look) => {
      updateCachedLook(lookId, () => look);
      void refreshQueries(queryKeys.tagStats(lookId));
      void refreshLookLists();
      showSuccessToast('Changes saved');
    },
  });
}
