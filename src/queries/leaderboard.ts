import { millisecondsInMinute } from 'date-fns/constants';

import { getLeaderboard } from '../services/api/leaderboardApi';
import { queryKeys } from '../services/queryKeys';
import type { ScorePeriod } from '../types/api.generated';
import { discardExpiredBoard } from '../utils/leaderboard';
import { useScreenQuery } from './useScreenQuery';

export function useLeaderboard(period: ScorePeriod, now: Date) {
  return useScreenQuery({
    queryKey: queryKeys.leaderboard(period),
    queryFn: () => getLeaderboard(period),
    select: (board) => discardExpiredBoard(board, now),
    refetchInterval: millisecondsInMinute,
  });
}
