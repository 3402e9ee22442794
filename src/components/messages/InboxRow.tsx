import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import type { UserSummary } from '../../types/api.generated';
import { formatRelativeTime } from '../../utils/format';
import { formatParticipant } from '../../utils/messages';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ControlText } from '../common/ControlText';

export const INBOX_AVATAR_SIZE = 54;

type Props = {
  user: UserSummary;
  preview: string;
  previewLineCount?: number;
  timestamp: string | undefined;
  isUnread: boolean;
  /** Sits beside the pressable area, so it can be a button. */
  trailing?: ReactNode;
  onPress: () => void;
};

/** A conversation or a received comment in a list. */
export function InboxRow({
  user,
  preview,
  previewLineCount = 1,
  timestamp,
  isUnread,
  trailing,
  onPress,
}: Props) {
  return (
    <View style={styles.row}>
      <AppPressable onPress={onPress} style={styles.summary}>
        <Avatar user={user} size={INBOX_AVATAR_SIZE} />
        <View style={styles.text}>
          <View style={styles.line}>
            <ControlText variant="bodyStrong" style={styles.text}>
              {formatParticipant(user)}
            </ControlText>
            <ControlText variant="caption" color="textSecondary">
              {timestamp && formatRelativeTime(timestamp)}
            </ControlText>
          </View>
          <View style={styles.line}>
            <AppText
              variant={isUnread ? 'bodyMedium' : 'body'}
              color={isUnread ? 'text' : 'textSecondary'}
              numberOfLines={previewLineCount}
              style={styles.text}
            >
              {preview}
            </AppText>
            {isUnread && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
          </View>
        </View>
      </AppPressable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 9,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.accentStrong,
  },
});
