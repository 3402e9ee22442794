import { BottomOfflinePill } from '../components/common/BottomOfflinePill';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { LookGrid } from '../components/grid/LookGrid';
import { NoLooksState } from '../components/profile/NoLooksState';
import { ProfileActions } from '../components/profile/ProfileActions';
import { ProfileHeader } from '../components/profile/ProfileHeader';
import { ProfilePlaceholder } from '../components/profile/ProfilePlaceholder';
import { UnavailableProfile } from '../components/profile/UnavailableProfile';
import { UserSafetyButton } from '../components/safety/UserSafetyButton';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useUserLooks } from '../queries/lookLists';
import { useProfile } from '../queries/profiles';
import { hasErrorCode } from '../services/api/apiError';
import { refreshLookLists } from '../stores/lookCache';
import type { ScreenProps } from '../types/navigation';

export function UserProfileScreen({ route }: ScreenProps<'UserProfile'>) {
  const { userId } = route.params;
  const isOwnProfile = useCurrentUser().id === userId;
  const { data: profile, error } = useProfile(userId);
  const looks = useUserLooks(userId);
  const isUnavailable = hasErrorCode(error, 'not_found');

  if (!profile || isUnavailable) {
    return (
      <Screen>
        <ScreenHeader />
        {isUnavailable ? (
          <UnavailableProfile userId={userId} />
        ) : (
          <ProfilePlaceholder error={error} onRetry={refreshLookLists} />
        )}
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={`@${profile.handle}`}
        actions={!isOwnProfile && <UserSafetyButton user={profile} />}
      />
      <LookGrid
        query={looks}
        header={
          <ProfileHeader profile={profile}>
            <ProfileActions profile={profile} />
          </ProfileHeader>
        }
        emptyState={<NoLooksState profile={profile} />}
      />
      <BottomOfflinePill />
    </Screen>
  );
}
