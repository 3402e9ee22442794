import { useState } from 'react';

import { ErrorState } from '../components/common/ErrorState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { LeaderboardList } from '../components/leaderboard/LeaderboardList';
import { LeaderboardSkeleton } from '../components/leaderboard/LeaderboardSkeleton';
import { PeriodControl } from '../components/leaderboard/PeriodControl';
import { ViewerRank } from '../components/leaderboard/ViewerRank';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useLeaderboard } from '../queries/leaderboard';
import type { ScorePeriod } from '../types/api.generated';
import type { TabScreenProps } from '../types/navigation';
import { formatResetTime } from '../utils/leaderboard';

export function LeaderboardScreen({ navigation }: TabScreenProps<'Leaderboard'>) {
  const [period, setPeriod] = useState<ScorePeriod>('weekly');
  const now = useCurrentTime();
  const { data: board, error, refetch } = useLeaderboard(period, now);
  const placeholder = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <LeaderboardSkeleton />
  );

  return (
    <Screen>
      <ScreenHeader
        variant="tab"
        title="Leaderboard"
        detail={board?.resetsAt ? formatResetTime(board.resetsAt, now) : undefined}
      />
      <PeriodControl period={period} onChange={setPeriod} />
      {board ? (
        <>
          <LeaderboardList
            key={period}
            board={board}
            period={period}
            now={now}
            onRefresh={refetch}
          />
          {board.items.length > 0 && (
            <ViewerRank
              entry={board.viewerEntry}
              onPress={() => navigation.navigate('OwnProfile')}
            />
          )}
        </>
      ) : (
        placeholder
      )}
    </Screen>
  );
}
