import type { Icon } from 'phosphor-react-native';
import { StyleSheet } from 'react-native';

import { AppPressable } from '../components/common/AppPressable';
import { AppText } from '../components/common/AppText';
import { Badge } from '../components/common/Badge';
import { TAB_ROLE } from '../components/common/tabRole';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';
import { formatBadgeCount } from '../utils/format';

type Props = {
  label: string;
  icon: Icon;
  isSelected: boolean;
  unreadCount?: number;
  onPress: () => void;
};

export function TabBarItem({ label, icon: TabIcon, isSelected, unreadCount = 0, onPress }: Props) {
  const color = isSelected ? 'text' : 'textSecondary';

  return (
    <AppPressable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      onPress={onPress}
      style={styles.item}
    >
      <TabIcon size={26} weight={isSelected ? 'fill' : 'regular'} color={colors[color]} />
      <AppText
        variant="micro"
        color={color}
        align="center"
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </AppText>
      {unreadCount > 0 && <Badge label={formatBadgeCount(unreadCount)} style={styles.badge} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  // Wider than a fifth of a 320-point screen, so that the longest label stays on one line.
  label: { minWidth: 76 },
  badge: {
    position: 'absolute',
    top: 3,
    left: '54%',
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
  },
});
