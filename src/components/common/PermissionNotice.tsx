import { openSettings } from 'expo-linking';
import type { Icon } from 'phosphor-react-native';

import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { Notice } from './Notice';

type Props = {
  icon: Icon;
  title: string;
  /** Says why the permission is needed. */
  message: string;
};

export function PermissionNotice({ icon, title, message }: Props) {
  return (
    <Notice
      title={title}
      message={message}
      background="surfaceMuted"
      leading={<IconCircle icon={icon} />}
      action={
        <Button
          label="Open Settings"
          variant="dark"
          size="compact"
          onPress={() => void openSettings()}
        />
      }
    />
  );
}
