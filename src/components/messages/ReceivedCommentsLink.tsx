import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useReceivedCommentSummary } from '../../queries/unreadCounts';
import { getCommentPreview } from '../../utils/comments';
import { InboxLink } from './InboxLink';

export function ReceivedCommentsLink() {
  const navigation = useStackNavigation();
  const { latestComment, unreadCount } = useReceivedCommentSummary();

  return (
    <InboxLink
      icon={ChatCircleTextIcon}
      title="Comments and replies"
      detail={
        latestComment
          ? `@${latestComment.author.handle}: ${getCommentPreview(latestComment)}`
          : 'Feedback on your looks'
      }
      background="accentMuted"
      iconBackground="accent"
      unreadCount={unreadCount}
      onPress={() => navigation.navigate('ReceivedComments')}
    />
  );
}
