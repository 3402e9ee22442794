import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipTabs } from '../components/common/ChipTabs';
import { IconButton } from '../components/common/IconButton';
import { Logo } from '../components/common/Logo';
import { Screen } from '../components/common/Screen';
import { Feed } from '../components/feed/Feed';
import { sizes } from '../styles/spacing';
import type { FeedMode } from '../types/api.generated';
import type { TabScreenProps } from '../types/navigation';

const MODE_OPTIONS = [
  { value: 'for_you', label: 'For You' },
  { value: 'following', label: 'Following' },
] as const;

export function FeedScreen({ navigation }: TabScreenProps<'Feed'>) {
  const [mode, setMode] = useState<FeedMode>('for_you');

  return (
    <Screen>
      <View style={styles.header}>
        <View aria-hidden style={styles.logo}>
          <Logo size={36} />
        </View>
        <ChipTabs options={MODE_OPTIONS} value={mode} onChange={setMode} />
        <IconButton
          icon={MagnifyingGlassIcon}
          accessibilityLabel="Search people"
          onPress={() => navigation.navigate('PeopleSearch')}
        />
      </View>
      <Feed key={mode} mode={mode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
  },
  logo: { width: sizes.touchTarget, alignItems: 'center' },
});
