import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { FollowableUserRow } from '../components/people/FollowableUserRow';
import { PeopleSearch } from '../components/people/PeopleSearch';

export function PeopleSearchScreen() {
  return (
    <Screen>
      <ScreenHeader title="Find people" />
      <PeopleSearch autoFocus renderUser={(user) => <FollowableUserRow user={user} />} />
    </Screen>
  );
}
