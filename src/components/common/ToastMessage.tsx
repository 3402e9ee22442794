import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { View } from 'react-native';

import { StatusPill } from './StatusPill';

const ICONS = { success: CheckCircleIcon, error: WarningCircleIcon };

type Props = {
  type: keyof typeof ICONS;
  message: string | undefined;
  isVisible: boolean;
};

export function ToastMessage({ type, message, isVisible }: Props) {
  if (!message) return null;

  // The library keeps the last toast mounted after it has faded out.
  return (
    <View aria-hidden={!isVisible}>
      <StatusPill icon={ICONS[type]} iconWeight="fill" message={message} />
    </View>
  );
}
