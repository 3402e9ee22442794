import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import { useRealtimeUpdates } from '../hooks/useRealtimeUpdates';
import { useSessionUserRefresh } from '../hooks/useSessionUserRefresh';
import { FeedScreen } from '../screens/FeedScreen';
import { LeaderboardScreen } from '../screens/LeaderboardScreen';
import { MessagesScreen } from '../screens/MessagesScreen';
import { OwnProfileScreen } from '../screens/OwnProfileScreen';
import { startQueueReplay } from '../stores/queueReplay';
import type { TabParams } from '../types/navigation';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

/** Stays mounted for as long as an active user is signed in, so it also runs their background work. */
export function TabNavigator() {
  useEffect(() => startQueueReplay(), []);
  useSessionUserRefresh();
  useRealtimeUpdates();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Leaderboard" component={LeaderboardScreen} />
      <Tabs.Screen name="Messages" component={MessagesScreen} />
      <Tabs.Screen name="OwnProfile" component={OwnProfileScreen} />
    </Tabs.Navigator>
  );
}
