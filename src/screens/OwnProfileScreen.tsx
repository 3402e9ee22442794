import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';

import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { OwnProfileContent } from '../components/profile/OwnProfileContent';
import { useCurrentUser } from '../hooks/useCurrentUser';
import type { TabScreenProps } from '../types/navigation';

export function OwnProfileScreen({ navigation }: TabScreenProps<'OwnProfile'>) {
  const user = useCurrentUser();

  const actions = (
    <>
      <IconButton
        icon={PencilSimpleIcon}
        accessibilityLabel="Edit profile"
        onPress={() => navigation.navigate('EditProfile')}
      />
      <IconButton
        icon={GearSixIcon}
        accessibilityLabel="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader variant="tab" title={`@${user.handle}`} actions={actions} />
      <OwnProfileContent userId={user.id} />
    </Screen>
  );
}
