import { StyleSheet, View } from 'react-native';

import type { OutboxItem } from '../../stores/composerStore';
import { spacing } from '../../styles/spacing';
import type { Message } from '../../types/api.generated';
import { formatSeparator } from '../../utils/messages';
import { AppText } from '../common/AppText';
import type { MessageRowData } from './messageRows';
import { OwnMessage } from './OwnMessage';
import { PendingMessage } from './PendingMessage';
import { ReceivedMessage } from './ReceivedMessage';

type Props = {
  row: MessageRowData;
  onOpenMenu: (message: Message) => void;
  onRetry: (item: OutboxItem) => void;
};

export function MessageRow({ row, onOpenMenu, onRetry }: Props) {
  const { message, outboxItem, isOwn, deliveryLabel } = row;

  return (
    <View style={[styles.row, isOwn && styles.ownRow, row.isFirstOfSender && styles.firstOfSender]}>
      {row.hasSeparator && (
        <AppText variant="caption" color="textSecondary" style={styles.separator}>
          {formatSeparator(row.createdAt)}
        </AppText>
      )}
      {outboxItem && <PendingMessage item={outboxItem} onRetry={onRetry} />}
      {message && isOwn && <OwnMessage message={message} />}
      {message && !isOwn && (
        <ReceivedMessage message={message} onOpenMenu={() => onOpenMenu(message)} />
      )}
      {deliveryLabel && (
        <AppText variant="caption" color="textSecondary">
          {deliveryLabel}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 6,
  },
  ownRow: { alignItems: 'flex-end' },
  firstOfSender: { paddingTop: 6 },
  separator: { alignSelf: 'center', paddingVertical: spacing.sm },
});
