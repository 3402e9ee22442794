import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../types/api.generated';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { VoicePlayer } from '../voice/VoicePlayer';
import { bubbleStyles } from './bubbleStyles';
import { SharedLookCard } from './SharedLookCard';

type Props = {
  message: Message;
  onOpenMenu: () => void;
};

/** A text opens its menu when pressed. A clip or a look has its own action, so it gets a button. */
export function ReceivedMessage({ message, onOpenMenu }: Props) {
  if (message.kind === 'text') {
    return (
      <AppPressable
        accessibilityHint="Opens message options"
        onPress={onOpenMenu}
        onLongPress={onOpenMenu}
        style={bubbleStyles.receivedText}
      >
        <AppText>{message.body}</AppText>
      </AppPressable>
    );
  }

  return (
    <View style={styles.row}>
      {message.kind === 'look' ? (
        <SharedLookCard look={message.look} />
      ) : (
        <VoicePlayer clip={message} isProtected style={bubbleStyles.receivedVoice} />
      )}
      <IconButton
        icon={DotsThreeIcon}
        weight="bold"
        size={20}
        color="textSecondary"
        accessibilityLabel="Message options"
        onPress={onOpenMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
