import type { CommentThread } from '../../hooks/useCommentThread';
import type { Submission } from '../../stores/composerStore';
import { MAX_COMMENT_LENGTH } from '../../utils/comments';
import { Composer } from '../composer/Composer';

type Props = {
  thread: CommentThread;
  /** Called when a comment has been added to the top of the list. */
  onSubmitted: () => void;
};

export function CommentComposer({ thread: { threadKey, inputRef, outbox }, onSubmitted }: Props) {
  function handleSend(submission: Submission) {
    outbox.send(submission);
    onSubmitted();
  }

  return (
    <Composer
      threadKey={threadKey}
      contentName="comment"
      placeholder="Add a comment…"
      maxLength={MAX_COMMENT_LENGTH}
      inputRef={inputRef}
      onSend={handleSend}
    />
  );
}
