import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { postComment, useComments } from '../queries/comments';
import { cancelEmptyReply, updateComposerDraft } from '../stores/composerStore';
import type { QuotedComment } from '../types/api.generated';
import { createQuote } from '../utils/comments';
import { getThreadKey } from '../utils/threadKeys';
import { useOutbox } from './useOutbox';

/** What a look's comment list and its composer share. */
export function useCommentThread(lookId: string, creatorId: string) {
  const threadKey = getThreadKey('look', lookId);
  const inputRef = useRef<TextInput>(null);
  const query = useComments(lookId);
  const outbox = useOutbox(
    threadKey,
    (request, replyToCommentId) => postComment(lookId, { ...request, replyToCommentId }),
    query.data,
  );

  useEffect(() => () => cancelEmptyReply(threadKey), [threadKey]);

  function startReply(comment: QuotedComment) {
    updateComposerDraft(threadKey, { quote: createQuote(comment) });
    inputRef.current?.focus();
  }

  return { threadKey, creatorId, inputRef, query, outbox, startReply };
}

export type CommentThread = ReturnType<typeof useCommentThread>;
