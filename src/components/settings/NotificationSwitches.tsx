import { useMutation } from '@tanstack/react-query';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { updateNotificationSettings } from '../../services/api/accountApi';
import { getErrorMessage } from '../../services/api/errorMessages';
import { showErrorToast } from '../../services/toast';
import { updateSessionUser } from '../../stores/sessionStore';
import type { NotificationSettings } from '../../types/api.generated';
import { SettingsSection } from './SettingsSection';
import { SwitchRow } from './SwitchRow';

const SWITCHES = [
  { name: 'messages', label: 'Messages', icon: PaperPlaneTiltIcon },
  { name: 'comments', label: 'Comments', icon: ChatCircleIcon },
  { name: 'followers', label: 'New followers', icon: UserPlusIcon },
] as const;

export function NotificationSwitches() {
  const user = useCurrentUser();
  const update = useMutation({
    // Mutations of one scope run in order, so the last change is the one that the server keeps.
    scope: { id: 'notificationSettings' },
    mutationFn: async (settings: NotificationSettings) =>
      updateSessionUser(await updateNotificationSettings(settings)),
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
  const settings = update.isPending ? update.variables : user.notificationSettings;

  return (
    <SettingsSection title="Notifications">
      {SWITCHES.map(({ name, label, icon }) => (
        <SwitchRow
          key={name}
          icon={icon}
          label={label}
          isOn={settings[name]}
          onChange={(isOn) => update.mutate({ ...settings, [name]: isOn })}
        />
      ))}
    </SettingsSection>
  );
}
