import { useCurrentUser } from '../hooks/useCurrentUser';
import {
  createModerationAction,
  getModerationSummary,
  getReportGroupPage,
} from '../services/api/moderationApi';
import { refreshQueries } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import type { ModerationActionRequest, ReportGroupState } from '../types/api.generated';
import { usePagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';

/** The number of targets that await review, up to 100. It is 0 for a non-moderator. */
export function useOpenReportCount(): number {
  const { data } = useScreenQuery({
    queryKey: queryKeys.moderationSummary,
    queryFn: getModerationSummary,
    enabled: useCurrentUser().role === 'moderator',
  });
  return data?.openCount ?? 0;
}

export function useReportGroups(state: ReportGroupState) {
  return usePagedQuery(queryKeys.moderationQueue(state), (cursor) =>
    getReportGroupPage(state, cursor),
  );
}

export function refreshModeration(): Promise<void> {
  return refreshQueries(queryKeys.moderation);
}

/** Refreshes the lists after a refusal too, since another moderator may have acted first. */
export async function moderateTarget(request: ModerationActionRequest): Promise<void> {
  try {
    await createModerationAction(request);
  } finally {
    await refreshModeration();
  }
}
