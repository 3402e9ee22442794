import { StyleSheet } from 'react-native';

import type { OutboxItem } from '../../stores/composerStore';
import { OutboxStatus } from '../composer/OutboxStatus';
import { RecordedClipPlayer } from '../voice/RecordedClipPlayer';
import { bubbleStyles } from './bubbleStyles';
import { OwnTextBubble } from './OwnTextBubble';

type Props = {
  item: OutboxItem;
  onRetry: (item: OutboxItem) => void;
};

export function PendingMessage({ item, onRetry }: Props) {
  const { content } = item;

  return (
    <>
      {content.kind === 'text' ? (
        <OwnTextBubble body={content.body} />
      ) : (
        <RecordedClipPlayer clip={content.clip} style={bubbleStyles.ownVoice} />
      )}
      <OutboxStatus item={item} onRetry={onRetry} style={styles.status} />
    </>
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: '100%', alignItems: 'flex-end' },
});
