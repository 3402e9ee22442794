import { ChatCircleSlashIcon } from 'phosphor-react-native/src/icons/ChatCircleSlash';
import { StyleSheet } from 'react-native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { hasErrorCode } from '../../services/api/apiError';
import { spacing } from '../../styles/spacing';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Skeleton } from '../common/Skeleton';
import { SkeletonGroup } from '../common/SkeletonGroup';

type Props = {
  error: Error | null;
  onRetry: () => unknown;
};

/** Stands in for messages that are loading, failed to load or are hidden by a block. */
export function ConversationPlaceholder({ error, onRetry }: Props) {
  const navigation = useStackNavigation();

  if (!error) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton style={styles.received} />
        <Skeleton style={styles.sent} />
        <Skeleton style={styles.received} />
        <Skeleton style={styles.sent} />
      </SkeletonGroup>
    );
  }
  if (!hasErrorCode(error, 'not_found')) return <ErrorState error={error} onRetry={onRetry} />;

  return (
    <EmptyState
      icon={ChatCircleSlashIcon}
      title="This account isn't available"
      message="You can't send or read messages in this conversation."
    >
      <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: spacing.md, padding: spacing.gutter },
  received: { width: '70%', height: 62 },
  sent: { width: '55%', height: 41, alignSelf: 'flex-end' },
});
