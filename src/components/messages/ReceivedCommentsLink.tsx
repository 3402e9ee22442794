import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useReceivedCommentSummary } from '../../queries/unreadCounts';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { getCommentPreview } from '../../utils/comments';
import { formatBadgeCount } from '../../utils/format';
import { AppPressable } from '../common/AppPressable';
import { Badge } from '../common/Badge';
import { ControlText } from '../common/ControlText';
import { IconCircle } from '../common/IconCircle';

export function ReceivedCommentsLink() {
  const navigation = useStackNavigation();
  const { latestComment, unreadCount } = useReceivedCommentSummary();
  const hasUnread = unreadCount > 0;
  const badgeLabel = formatBadgeCount(unreadCount);

  return (
    <AppPressable
      accessibilityHint={`${badgeLabel} unread`}
      onPress={() => navigation.navigate('ReceivedComments')}
      style={styles.link}
    >
      <IconCircle icon={ChatCircleTextIcon} background="accent" />
      <View style={styles.text}>
        <ControlText variant="bodyStrong">Comments and replies</ControlText>
        <ControlText variant="caption" color={hasUnread ? 'text' : 'textSecondary'}>
          {latestComment
            ? `@${latestComment.author.handle}: ${getCommentPreview(latestComment)}`
            : 'Feedback on your looks'}
        </ControlText>
      </View>
      {hasUnread ? (
        <Badge label={badgeLabel} background="text" color="textInverse" />
      ) : (
        <CaretRightIcon size={18} color={colors.text} />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: 6,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.accentMuted,
  },
  text: { flex: 1 },
});
