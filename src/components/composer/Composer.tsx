import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import {
  discardDraftClip,
  type Submission,
  updateComposerDraft,
  useComposerDraft,
} from '../../stores/composerStore';
import { spacing } from '../../styles/spacing';
import { ClipPreview } from './ClipPreview';
import { ComposerInput, type ComposerInputOptions } from './ComposerInput';
import { ReplyBar } from './ReplyBar';

type Props = ComposerInputOptions & {
  /** Identifies the draft, which is kept on the device until it is sent. */
  threadKey: string;
  onSend: (submission: Submission) => void;
};

/** Writes or records a comment or a message. It sits at the bottom of a screen or a ListSheet. */
export function Composer({ threadKey, onSend, ...inputOptions }: Props) {
  const { text, clip, quote } = useComposerDraft(threadKey);
  const paddingBottom = useBottomPadding();

  function sendContent(content: Submission['content']) {
    onSend({ content, quote });
    const sentField = content.kind === 'text' ? { text: '' } : { clip: null };
    updateComposerDraft(threadKey, { ...sentField, quote: null });
  }

  return (
    <View style={[styles.composer, { paddingBottom }]}>
      {quote && (
        <ReplyBar quote={quote} onCancel={() => updateComposerDraft(threadKey, { quote: null })} />
      )}
      {clip ? (
        <ClipPreview
          clip={clip}
          onDiscard={() => void discardDraftClip(threadKey, clip)}
          onSend={() => sendContent({ kind: 'voice', clip })}
        />
      ) : (
        <ComposerInput
          {...inputOptions}
          text={text}
          onChangeText={(newText) => updateComposerDraft(threadKey, { text: newText })}
          onRecorded={(newClip) => updateComposerDraft(threadKey, { clip: newClip })}
          onSend={() => sendContent({ kind: 'text', body: text.trim() })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
