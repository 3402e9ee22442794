import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quote } from '../../stores/composerStore';
import { sizes, spacing } from '../../styles/spacing';
import type { UserSummary } from '../../types/api.generated';
import { formatRelativeTime } from '../../utils/format';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { ControlText } from '../common/ControlText';
import { ProfileLink } from '../common/ProfileLink';
import { QuoteLine } from './QuoteLine';

export const COMMENT_AVATAR_SIZE = 36;
export const COMMENT_PLAYER_STYLE = { maxWidth: 264 };

const HEADER_HEIGHT = 24;
// A negative margin lets a full-size touch target overlap the row's padding.
const TOUCH_TARGET_MARGIN = (HEADER_HEIGHT - sizes.touchTarget) / 2;

type Props = {
  author: UserSummary;
  isCreator: boolean;
  createdAt: string;
  quote: Quote | null;
  actions?: ReactNode;
  children: ReactNode;
};

export function CommentLayout({ author, isCreator, createdAt, quote, actions, children }: Props) {
  return (
    <View role="article" style={styles.row}>
      <ProfileLink
        user={author}
        accessibilityLabel={`@${author.handle}'s profile`}
        style={styles.avatar}
      >
        <Avatar user={author} size={COMMENT_AVATAR_SIZE} />
      </ProfileLink>
      <View style={styles.content}>
        <View style={styles.header}>
          <View style={styles.byline}>
            <ProfileLink user={author} style={styles.handle}>
              <ControlText variant="captionStrong">@{author.handle}</ControlText>
            </ProfileLink>
            <View style={styles.details}>
              {isCreator && <Badge label="Creator" background="accentMuted" style={styles.badge} />}
              <ControlText variant="caption" color="textSecondary">
                {formatRelativeTime(createdAt)}
              </ControlText>
            </View>
          </View>
          <View style={styles.actions}>{actions}</View>
        </View>
        {quote && <QuoteLine quote={quote} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: 10,
    paddingBottom: 6,
  },
  avatar: { width: sizes.touchTarget, height: sizes.touchTarget },
  content: { flex: 1, gap: 2 },
  header: { zIndex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  byline: {
    flex: 1,
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 6,
  },
  handle: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
    marginVertical: TOUCH_TARGET_MARGIN,
  },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  badge: { paddingHorizontal: 6, paddingVertical: 2 },
  actions: {
    flexDirection: 'row',
    marginRight: -spacing.md,
    marginVertical: TOUCH_TARGET_MARGIN,
  },
});
