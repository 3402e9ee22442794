import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { StyleSheet } from 'react-native';

import { sizes } from '../../styles/spacing';
import type { Comment } from '../../types/api.generated';
import { createQuote } from '../../utils/comments';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { ControlText } from '../common/ControlText';
import { IconButton } from '../common/IconButton';
import { VoicePlayer } from '../voice/VoicePlayer';
import { COMMENT_PLAYER_STYLE, CommentLayout } from './CommentLayout';

type Props = {
  comment: Comment;
  isCreator: boolean;
  /** Omitted while the look takes no comments. */
  onReply?: (comment: Comment) => void;
  onOpenMenu: (comment: Comment) => void;
};

export function CommentRow({ comment, isCreator, onReply, onOpenMenu }: Props) {
  const { author, replyTo } = comment;

  const actions = (
    <>
      {onReply && (
        <AppPressable
          aria-label={`Reply to @${author.handle}`}
          onPress={() => onReply(comment)}
          style={styles.replyButton}
        >
          <ControlText variant="captionStrong" color="textSecondary">
            Reply
          </ControlText>
        </AppPressable>
      )}
      <IconButton
        icon={DotsThreeIcon}
        size={20}
        weight="bold"
        color="textSecondary"
        accessibilityLabel={`Options for @${author.handle}'s comment`}
        onPress={() => onOpenMenu(comment)}
      />
    </>
  );

  return (
    <CommentLayout
      author={author}
      isCreator={isCreator}
      createdAt={comment.createdAt}
      quote={replyTo && createQuote(replyTo)}
      actions={actions}
    >
      {comment.kind === 'voice' ? (
        <VoicePlayer clip={comment} style={COMMENT_PLAYER_STYLE} />
      ) : (
        <AppText>{comment.body}</AppText>
      )}
    </CommentLayout>
  );
}

const styles = StyleSheet.create({
  replyButton: { minWidth: sizes.touchTarget, alignItems: 'flex-end', justifyContent: 'center' },
});
