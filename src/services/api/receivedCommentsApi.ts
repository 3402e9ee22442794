import type { ReceivedCommentPage } from '../../types/api.generated';
import { apiClient } from './apiClient';

type PageParams = { cursor?: string; limit?: number };

export async function getReceivedCommentPage(params: PageParams): Promise<ReceivedCommentPage> {
  const { data } = await apiClient.get<ReceivedCommentPage>('/me/received-comments', { params });
  return data;
}

export async function markReceivedCommentsRead(): Promise<void> {
  await apiClient.post('/me/received-comments/read');
}
