import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { formatBadgeCount } from '../../utils/format';
import { AppPressable } from '../common/AppPressable';
import { Badge } from '../common/Badge';
import { ControlText } from '../common/ControlText';
import { IconCircle } from '../common/IconCircle';

type Props = {
  icon: Icon;
  title: string;
  detail: string;
  background: ColorName;
  iconBackground?: ColorName;
  unreadCount?: number;
  onPress: () => void;
};

/** A tile above the list of conversations. */
export function InboxLink({
  icon,
  title,
  detail,
  background,
  iconBackground,
  unreadCount = 0,
  onPress,
}: Props) {
  const hasUnread = unreadCount > 0;
  const badgeLabel = formatBadgeCount(unreadCount);

  return (
    <AppPressable
      accessibilityHint={hasUnread ? `${badgeLabel} unread` : undefined}
      onPress={onPress}
      style={[styles.link, { backgroundColor: colors[background] }]}
    >
      <IconCircle icon={icon} background={iconBackground} />
      <View style={styles.text}>
        <ControlText variant="bodyStrong">{title}</ControlText>
        <ControlText variant="caption" color={hasUnread ? 'text' : 'textSecondary'}>
          {detail}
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
