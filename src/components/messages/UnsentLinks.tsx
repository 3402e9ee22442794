import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { type OutboxItem, useComposerStore } from '../../stores/composerStore';
import { useSendingStore } from '../../stores/outbox';
import { parseThreadKey } from '../../utils/threadKeys';
import { InboxLink } from './InboxLink';

function isFirstOfThread({ threadKey }: OutboxItem, index: number, items: OutboxItem[]): boolean {
  return items.findIndex((item) => item.threadKey === threadKey) === index;
}

/** Opens each thread that has a failed item, which the feed or the inbox may no longer list. */
export function UnsentLinks() {
  const navigation = useStackNavigation();
  const outbox = useComposerStore((state) => state.outbox);
  const sendingIds = useSendingStore((state) => state.itemIds);
  const failedItems = outbox.filter(({ id }) => !sendingIds.includes(id));

  return failedItems.filter(isFirstOfThread).map(({ threadKey, content }) => {
    const { id, contentName } = parseThreadKey(threadKey);
    return (
      <InboxLink
        key={threadKey}
        icon={WarningCircleIcon}
        title={`Unsent ${contentName}`}
        detail={content.kind === 'text' ? content.body : `Voice ${contentName}`}
        background="dangerMuted"
        onPress={() =>
          contentName === 'comment'
            ? navigation.navigate('LookDetail', { lookId: id })
            : navigation.navigate('Conversation', { conversationId: id })
        }
      />
    );
  });
}
