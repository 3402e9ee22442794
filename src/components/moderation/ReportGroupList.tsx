import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { StyleSheet } from 'react-native';

import { refreshModeration } from '../../queries/moderation';
import type { PagedQuery } from '../../queries/usePagedQuery';
import { spacing } from '../../styles/spacing';
import type { ReportGroup, ReportGroupState } from '../../types/api.generated';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { Skeleton } from '../common/Skeleton';
import { SkeletonGroup } from '../common/SkeletonGroup';
import { ReportCard } from './ReportCard';

const EMPTY_STATES = {
  open: {
    icon: ShieldCheckIcon,
    title: 'Nothing to review',
    message: 'New reports show up here, grouped by what was reported.',
  },
  resolved: {
    icon: ClockCounterClockwiseIcon,
    title: 'Nothing resolved yet',
    message: 'Decisions are listed here, where you can also reverse them.',
  },
};

type Props = {
  state: ReportGroupState;
  query: PagedQuery<ReportGroup>;
};

export function ReportGroupList({ state, query }: Props) {
  return (
    <PagedList
      query={query}
      keyExtractor={(group) => group.targetId}
      // Without the key, a recycled card would keep its open confirmation for another target.
      renderItem={({ item, index }) => (
        <ReportCard key={item.targetId} group={item} listIndex={index} />
      )}
      skeleton={
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton style={styles.skeletonCard} />
          <Skeleton style={styles.skeletonCard} />
        </SkeletonGroup>
      }
      emptyState={
        <EmptyState {...EMPTY_STATES[state]}>
          <Button
            label="Refresh"
            variant="secondary"
            isLoading={query.isFetching}
            onPress={() => void refreshModeration()}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  skeletonCard: { height: 200 },
});
