import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';

import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingVoteCount } from '../../hooks/usePendingActions';
import type { FeedRequest } from '../../stores/feedLoader';
import type { FeedMode } from '../../types/api.generated';
import { formatQuantity } from '../../utils/format';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { FeedEndState } from './FeedEndState';
import { FeedSkeleton } from './FeedSkeleton';

type Props = {
  mode: FeedMode;
  request: FeedRequest;
  onRefresh: () => void;
};

/** Says why the feed has no card. */
export function FeedPlaceholder({ mode, request, onRefresh }: Props) {
  const isOnline = useIsOnline();
  const pendingVoteCount = usePendingVoteCount();

  if (!isOnline) {
    const message =
      pendingVoteCount > 0
        ? `${formatQuantity(pendingVoteCount, 'vote')} will send, and more looks will load, when you're back online.`
        : "More looks will load when you're back online.";
    return (
      <EmptyState
        icon={CloudSlashIcon}
        titleVariant="title"
        title="You're offline"
        message={message}
      >
        <Button
          label="Retry"
          icon={ArrowClockwiseIcon}
          isLoading={request.status === 'loading'}
          onPress={onRefresh}
        />
      </EmptyState>
    );
  }
  if (request.status === 'exhausted') return <FeedEndState mode={mode} onRefresh={onRefresh} />;
  if (request.status === 'failed') return <ErrorState error={request.error} onRetry={onRefresh} />;
  return <FeedSkeleton />;
}
