import type { FeedMode, FeedPage, Look } from '../../types/api.generated';
import { apiClient } from './apiClient';

export const MAX_EXCLUDED_LOOK_COUNT = 100;

export async function getFeedPage(
  mode: FeedMode,
  limit: number,
  excludedLookIds: string[],
): Promise<Look[]> {
  const { data } = await apiClient.get<FeedPage>('/feed', {
    params: { mode, limit, excludedLookIds: excludedLookIds.join(',') || undefined },
  });
  return data.items;
}
