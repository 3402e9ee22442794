import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';

import { DeleteAccountSheet } from '../components/account/DeleteAccountSheet';
import { SignOutSheet } from '../components/account/SignOutSheet';
import { FormScrollView } from '../components/common/FormScrollView';
import { MenuGroup } from '../components/common/MenuGroup';
import { MenuRow } from '../components/common/MenuRow';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { NavigationRow } from '../components/settings/NavigationRow';
import { NotificationSwitches } from '../components/settings/NotificationSwitches';
import { SettingsSection } from '../components/settings/SettingsSection';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useDisclosure } from '../hooks/useDisclosure';
import { useSignOut } from '../hooks/useSignOut';
import { useOpenReportCount } from '../queries/moderation';
import type { ScreenProps } from '../types/navigation';
import { joinDetails } from '../utils/format';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { email, role, hasPassword } = useCurrentUser();
  const openReportCount = useOpenReportCount();
  const { requestSignOut, confirmation } = useSignOut();
  const deletion = useDisclosure();

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <FormScrollView>
        <NotificationSwitches />
        <SettingsSection title="Safety">
          <NavigationRow
            icon={ProhibitIcon}
            label="Blocked users"
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <NavigationRow
            icon={ScrollIcon}
            label="Community rules"
            onPress={() => navigation.navigate('CommunityRules')}
          />
          {role === 'moderator' && (
            <NavigationRow
              icon={ShieldCheckIcon}
              label="Moderation"
              badgeCount={openReportCount}
              onPress={() => navigation.navigate('Moderation')}
            />
          )}
        </SettingsSection>
        <SettingsSection title={joinDetails('Account', email)}>
          <NavigationRow
            icon={KeyIcon}
            label={hasPassword ? 'Change password' : 'Set a password'}
            onPress={() => navigation.navigate('MagicRequest', { email, purpose: 'set_password' })}
          />
          <MenuRow icon={SignOutIcon} label="Sign out" onPress={requestSignOut} />
        </SettingsSection>
        <MenuGroup>
          <MenuRow icon={TrashIcon} label="Delete account" color="danger" onPress={deletion.open} />
        </MenuGroup>
      </FormScrollView>
      {confirmation.isOpen && <SignOutSheet onClose={confirmation.close} />}
      {deletion.isOpen && <DeleteAccountSheet onClose={deletion.close} />}
    </Screen>
  );
}
