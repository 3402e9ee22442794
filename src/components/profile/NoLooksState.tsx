import { CoatHangerIcon } from 'phosphor-react-native/src/icons/CoatHanger';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Profile } from '../../types/api.generated';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

type Props = {
  profile: Profile;
};

/** Says why a profile's grid is empty. */
export function NoLooksState({ profile }: Props) {
  const navigation = useStackNavigation();
  const isOwnProfile = useCurrentUser().id === profile.id;

  if (isOwnProfile) {
    return (
      <EmptyState
        icon={CoatHangerIcon}
        title="No looks yet"
        message="Post an outfit, and every THING it gets adds to your score."
      >
        <Button
          label="Post a look"
          icon={PlusIcon}
          onPress={() => navigation.navigate('NewLook')}
        />
      </EmptyState>
    );
  }

  if (profile.isBlocked) {
    return (
      <EmptyState
        icon={ProhibitIcon}
        title="You blocked this account"
        message="You can't see each other's looks, comments or messages."
      />
    );
  }

  return (
    <EmptyState
      icon={CoatHangerIcon}
      title="No looks yet"
      message={`Looks show here when @${profile.handle} posts them.`}
    />
  );
}
