import * as Clipboard from 'expo-clipboard';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { showSuccessToast } from '../../services/toast';
import type { Message, UserSummary } from '../../types/api.generated';
import { MenuRow } from '../common/MenuRow';
import { SafetySheet } from '../safety/SafetySheet';

type Props = {
  message: Message;
  sender: UserSummary;
  onClose: () => void;
};

/** Copy, Report and Block for a received message. */
export function MessageMenu({ message: { id, body }, sender, onClose }: Props) {
  const navigation = useStackNavigation();

  async function handleCopy(text: string) {
    onClose();
    await Clipboard.setStringAsync(text);
    showSuccessToast('Message copied');
  }

  return (
    <SafetySheet
      user={sender}
      target={{ targetType: 'message', targetId: id }}
      onBlocked={() => navigation.goBack()}
      onClose={onClose}
    >
      {body !== null && (
        <MenuRow icon={CopyIcon} label="Copy text" onPress={() => void handleCopy(body)} />
      )}
    </SafetySheet>
  );
}
