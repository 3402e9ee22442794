import { FlashList } from '@shopify/flash-list';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../styles/spacing';
import type { Leaderboard, LeaderboardEntry, ScorePeriod } from '../../types/api.generated';
import { formatUpdateTime } from '../../utils/leaderboard';
import { BrowseLooksButton } from '../collections/BrowseLooksButton';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { OfflinePill } from '../common/OfflinePill';
import { ProfileLink } from '../common/ProfileLink';
import { Podium, PODIUM_SIZE } from './Podium';
import { RankSummary } from './RankSummary';

const EMPTY_TITLES = { weekly: 'No votes yet this week', alltime: 'No votes yet' };

function renderEntry({ item: entry }: { item: LeaderboardEntry }) {
  return (
    <ProfileLink user={entry.user} style={styles.row}>
      <RankSummary {...entry} name={`@${entry.user.handle}`} />
    </ProfileLink>
  );
}

type Props = {
  board: Leaderboard;
  period: ScorePeriod;
  now: Date;
  onRefresh: () => Promise<unknown>;
};

export function LeaderboardList({ board, period, now, onRefresh }: Props) {
  const refreshProps = usePullToRefresh(onRefresh);
  const isEmpty = board.items.length === 0;

  const header = (
    <>
      <AppText variant="caption" color="textSecondary" align="center">
        {board.computedAt && formatUpdateTime(board.computedAt, now)}
      </AppText>
      <Podium entries={board.items} />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={TrophyIcon}
      title={EMPTY_TITLES[period]}
      message="Every THING moves a creator up. The board updates every 10 minutes."
    >
      <BrowseLooksButton />
    </EmptyState>
  );

  return (
    <View style={styles.container}>
      <FlashList
        data={board.items.slice(PODIUM_SIZE)}
        keyExtractor={(entry) => entry.user.id}
        renderItem={renderEntry}
        ListHeaderComponent={isEmpty ? null : header}
        ListEmptyComponent={isEmpty ? emptyState : null}
        // FlashList's default would scroll the list along with a row whose rank changes.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...refreshProps}
      />
      <OfflinePill style={styles.offlinePill} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingTop: spacing.sm },
  content: { flexGrow: 1, paddingBottom: spacing.sm },
  row: { paddingHorizontal: spacing.gutter },
  offlinePill: { bottom: spacing.sm },
});
