import { getLook } from '../services/api/looksApi';
import { getTagStats } from '../services/api/tagsApi';
import { queryKeys } from '../services/queryKeys';
import { findCachedLook } from '../stores/lookCache';
import { useScreenQuery } from './useScreenQuery';

/** Starts from the copy on the card or tile that was tapped, so it opens at once and offline. */
export function useLook(lookId: string) {
  return useScreenQuery({
    queryKey: queryKeys.look(lookId),
    queryFn: () => getLook(lookId),
    initialData: () => findCachedLook(lookId),
    initialDataUpdatedAt: 0,
  });
}

export function useTagStats(lookId: string) {
  return useScreenQuery({
    queryKey: queryKeys.tagStats(lookId),
    queryFn: () => getTagStats(lookId),
  });
}
