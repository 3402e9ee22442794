import type { TagEventKind, TagStats } from '../../types/api.generated';
import { apiClient } from './apiClient';

export async function createTagEvent(tagId: string, kind: TagEventKind): Promise<void> {
  await apiClient.post(`/tags/${tagId}/events`, { kind });
}

export async function getTagStats(lookId: string): Promise<TagStats> {
  const { data } = await apiClient.get<TagStats>(`/looks/${lookId}/tag-stats`);
  return data;
}
