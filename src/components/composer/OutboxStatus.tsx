import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { OutboxItem } from '../../stores/composerStore';
import { removeOutboxItem, useSendingStore } from '../../stores/outbox';
import { spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';

type Props = {
  item: OutboxItem;
  onRetry: (item: OutboxItem) => void;
  style?: StyleProp<ViewStyle>;
};

export function OutboxStatus({ item, onRetry, style }: Props) {
  const isSending = useSendingStore(({ itemIds }) => itemIds.includes(item.id));

  if (isSending) {
    return (
      <AppText variant="caption" color="textSecondary">
        Sending…
      </AppText>
    );
  }

  return (
    <View style={[styles.failure, style]}>
      <ErrorText message={`Not sent. ${item.errorMessage ?? 'Sending was interrupted.'}`} />
      <View style={styles.actions}>
        <Button
          label="Retry"
          icon={ArrowClockwiseIcon}
          variant="dark"
          size="compact"
          onPress={() => onRetry(item)}
        />
        <Button
          label="Discard"
          variant="secondary"
          size="compact"
          onPress={() => void removeOutboxItem(item)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
