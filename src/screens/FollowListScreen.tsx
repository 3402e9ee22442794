import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { StyleSheet, View } from 'react-native';

import { BottomOfflinePill } from '../components/common/BottomOfflinePill';
import { Button } from '../components/common/Button';
import { ChipTabs } from '../components/common/ChipTabs';
import { EmptyState } from '../components/common/EmptyState';
import { PagedList } from '../components/common/PagedList';
import { RowsSkeleton } from '../components/common/RowsSkeleton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { FollowableUserRow } from '../components/people/FollowableUserRow';
import { useFollowList, useProfile } from '../queries/profiles';
import { spacing } from '../styles/spacing';
import type { ScreenProps } from '../types/navigation';

const RELATION_OPTIONS = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
] as const;

const EMPTY_TEXTS = {
  followers: { title: 'No followers yet', message: 'Followers show here, newest first.' },
  following: {
    title: 'Not following anyone yet',
    message: 'Followed creators show here.',
  },
};

export function FollowListScreen({ navigation, route }: ScreenProps<'FollowList'>) {
  const { userId, relation } = route.params;
  const { data: profile } = useProfile(userId);
  const users = useFollowList(userId, relation);

  return (
    <Screen>
      <ScreenHeader title={profile && `@${profile.handle}`} />
      <View style={styles.tabs}>
        <ChipTabs
          options={RELATION_OPTIONS}
          value={relation}
          onChange={(value) => navigation.setParams({ relation: value })}
        />
      </View>
      <PagedList
        key={relation}
        query={users}
        keyExtractor={(user) => user.id}
        renderItem={({ item }) => <FollowableUserRow user={item} />}
        skeleton={<RowsSkeleton />}
        emptyState={
          <EmptyState icon={UsersIcon} {...EMPTY_TEXTS[relation]}>
            <Button label="Find people" onPress={() => navigation.push('PeopleSearch')} />
          </EmptyState>
        }
      />
      <BottomOfflinePill />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
