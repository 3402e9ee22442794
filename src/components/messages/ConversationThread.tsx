import { HandWavingIcon } from 'phosphor-react-native/src/icons/HandWaving';
import { ScrollView, StyleSheet } from 'react-native';

import { useOutbox } from '../../hooks/useOutbox';
import { useSocketRoom } from '../../hooks/useSocketRoom';
import { useMessageHistory } from '../../queries/messages';
import { scheduleRefresh } from '../../services/queryClient';
import { queryKeys } from '../../services/queryKeys';
import { sendMessage } from '../../stores/messageHistory';
import { spacing } from '../../styles/spacing';
import type { Conversation } from '../../types/api.generated';
import { MAX_MESSAGE_LENGTH } from '../../utils/messages';
import { getThreadKey } from '../../utils/threadKeys';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { OfflinePill } from '../common/OfflinePill';
import { ScreenFooter } from '../common/ScreenFooter';
import { Composer } from '../composer/Composer';
import { ComposerKeyboardView } from '../composer/ComposerKeyboardView';
import { ConversationPlaceholder } from './ConversationPlaceholder';
import { MessageList } from './MessageList';

const EMPTY_HISTORY = { items: [], nextCursor: null };

type Props = {
  conversation: Conversation;
};

/** A conversation's messages and its composer. */
export function ConversationThread({ conversation }: Props) {
  const { id, canSend } = conversation;
  const threadKey = getThreadKey('conversation', id);
  const { data: history, error, refetch } = useMessageHistory(id);
  const outbox = useOutbox(threadKey, (request) => sendMessage(id, request), history?.items);
  const hasMessages = outbox.items.length > 0 || !!history?.items.length;

  useSocketRoom('conversation', id, () => void scheduleRefresh(queryKeys.messages(id)));

  return (
    <ComposerKeyboardView>
      {hasMessages && (history || error) ? (
        <MessageList
          conversation={conversation}
          history={history ?? EMPTY_HISTORY}
          outboxItems={outbox.items}
          onRetry={outbox.retry}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>
          {history ? (
            <EmptyState
              icon={HandWavingIcon}
              title="No messages yet"
              message={
                canSend
                  ? 'Say hello, or ask about a look you love.'
                  : 'There is nothing to read here.'
              }
            />
          ) : (
            <ConversationPlaceholder error={error} onRetry={refetch} />
          )}
        </ScrollView>
      )}
      {hasMessages && <OfflinePill style={styles.offlinePill} />}
      {canSend ? (
        <Composer
          threadKey={threadKey}
          placeholder="Message…"
          contentName="message"
          maxLength={MAX_MESSAGE_LENGTH}
          onSend={outbox.send}
        />
      ) : (
        <ScreenFooter>
          <AppText color="textSecondary" align="center">
            This account can't receive messages.
          </AppText>
        </ScreenFooter>
      )}
    </ComposerKeyboardView>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  offlinePill: { top: spacing.md },
});
