import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useKeyboardAutoScroll } from '../../hooks/useKeyboardAutoScroll';
import { useLastVisibleIndex } from '../../hooks/useLastVisibleIndex';
import { useLoadOlderMessages, useReadReceipt } from '../../queries/messages';
import type { OutboxItem } from '../../stores/composerStore';
import { spacing } from '../../styles/spacing';
import type { Conversation, Message, MessagePage } from '../../types/api.generated';
import { Button } from '../common/Button';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { buildMessageRows, findLastUnreadId, type MessageRowData } from './messageRows';
import { OlderMessagesStatus } from './OlderMessagesStatus';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

// Longer than the automatic scroll to a new message, during which the button would flash.
const NEW_MESSAGES_BUTTON_DELAY_MS = 800;

type Props = {
  conversation: Conversation;
  history: MessagePage;
  outboxItems: OutboxItem[];
  onRetry: (item: OutboxItem) => void;
};

export function MessageList({ conversation, history, outboxItems, onRetry }: Props) {
  const rows = buildMessageRows(history, outboxItems, useCurrentUser().id);
  const listRef = useRef<FlashListRef<MessageRowData>>(null);
  const { lastVisibleIndex, listProps } = useLastVisibleIndex(rows.length);
  const [menuMessage, setMenuMessage] = useState<Message | null>(null);
  const olderMessages = useLoadOlderMessages(conversation.id);

  const visibleUnreadId = findLastUnreadId(rows, lastVisibleIndex);
  const hasUnreadBelow = findLastUnreadId(rows, rows.length) !== visibleUnreadId;
  useReadReceipt(conversation.id, visibleUnreadId);

  useKeyboardAutoScroll(lastVisibleIndex === rows.length - 1, () => listRef.current?.scrollToEnd());

  const lastOutboxItemId = outboxItems.at(-1)?.id;
  useEffect(() => {
    if (lastOutboxItemId) listRef.current?.scrollToEnd();
  }, [lastOutboxItemId]);

  function loadOlderMessages() {
    if (history.nextCursor && !olderMessages.isPending) olderMessages.mutate(history.nextCursor);
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.message ?? row.outboxItem.content).kind}
        renderItem={({ item }) => (
          <MessageRow row={item} onOpenMenu={setMenuMessage} onRetry={onRetry} />
        )}
        ListHeaderComponent={
          <OlderMessagesStatus status={olderMessages.status} onRetry={loadOlderMessages} />
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
      {hasUnreadBelow && (
        <Animated.View
          entering={FadeIn.delay(NEW_MESSAGES_BUTTON_DELAY_MS)}
          style={styles.newMessagesButton}
        >
          <Button
            label="New messages"
            icon={ArrowDownIcon}
            variant="dark"
            size="compact"
            onPress={() => listRef.current?.scrollToEnd()}
          />
        </Animated.View>
      )}
      {menuMessage && (
        <MessageMenu
          message={menuMessage}
          sender={conversation.user}
          onClose={() => setMenuMessage(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  newMessagesButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
