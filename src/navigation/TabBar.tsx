import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../components/common/AppPressable';
import { TAB_ROLE } from '../components/common/tabRole';
import { useUnreadTotal } from '../queries/unreadCounts';
import { colors } from '../styles/colors';
import { radii, spacing } from '../styles/spacing';
import type { TabParams } from '../types/navigation';
import { TabBarItem } from './TabBarItem';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const unreadTotal = useUnreadTotal();

  function getTabProps(name: keyof TabParams) {
    return {
      isSelected: state.routeNames[state.index] === name,
      onPress: () => navigation.navigate(name),
    };
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      <TabBarItem label="Feed" icon={CardsIcon} {...getTabProps('Feed')} />
      <TabBarItem label="Leaderboard" icon={TrophyIcon} {...getTabProps('Leaderboard')} />
      <AppPressable
        role={TAB_ROLE}
        aria-label="Create"
        onPress={() => navigation.navigate('NewLook')}
        style={styles.createTarget}
      >
        <View style={styles.createButton}>
          <PlusIcon size={22} weight="bold" color={colors.textInverse} />
        </View>
      </AppPressable>
      <TabBarItem
        label="Messages"
        icon={ChatCircleIcon}
        unreadCount={unreadTotal}
        {...getTabProps('Messages')}
      />
      <TabBarItem label="Profile" icon={UserIcon} {...getTabProps('OwnProfile')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  createTarget: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  createButton: {
    width: 48,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.text,
  },
});
