import type { AxiosRequestConfig } from 'axios';

import type { QueuedAction, QueueEntry } from '../../utils/queuedActions';
import { apiClient } from './apiClient';

function buildRequest(action: QueuedAction): AxiosRequestConfig {
  switch (action.type) {
    case 'vote': {
      const url = `/looks/${action.lookId}/vote`;
      if (action.value === null) return { method: 'DELETE', url };
      return { method: 'POST', url, data: { value: action.value } };
    }
    case 'save':
      return {
        method: action.isSaved ? 'PUT' : 'DELETE',
        url: `/collections/${action.collectionId}/looks/${action.lookId}`,
      };
    case 'follow':
      return {
        method: action.isFollowing ? 'PUT' : 'DELETE',
        url: `/users/${action.userId}/follow`,
      };
  }
}

export async function sendQueueEntry(queueId: string, entry: QueueEntry): Promise<void> {
  await apiClient.request({
    ...buildRequest(entry.action),
    headers: { 'X-Queue-Id': queueId, 'X-Sequence-Number': entry.sequenceNumber },
  });
}
