import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';

import { BottomOfflinePill } from '../components/common/BottomOfflinePill';
import { EmptyState } from '../components/common/EmptyState';
import { PagedList } from '../components/common/PagedList';
import { RowsSkeleton } from '../components/common/RowsSkeleton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { UserRow } from '../components/people/UserRow';
import { UnblockButton } from '../components/safety/UnblockButton';
import { useBlockedUsers } from '../queries/blocks';

export function BlockedUsersScreen() {
  const query = useBlockedUsers();

  return (
    <Screen>
      <ScreenHeader title="Blocked users" />
      <PagedList
        query={query}
        keyExtractor={(user) => user.id}
        renderItem={({ item: user }) => (
          <UserRow user={user} trailing={<UnblockButton user={user} variant="secondary" />} />
        )}
        skeleton={<RowsSkeleton rowCount={3} />}
        emptyState={
          <EmptyState
            icon={ProhibitIcon}
            title="You haven't blocked anyone"
            message="To block someone, open the menu on their look, comment, profile or conversation."
          />
        }
      />
      {query.data && <BottomOfflinePill />}
    </Screen>
  );
}
