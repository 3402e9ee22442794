import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RecordedClip } from '../../stores/composerStore';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { Button } from '../common/Button';
import { RecordedClipPlayer } from '../voice/RecordedClipPlayer';

type Props = {
  clip: RecordedClip;
  onDiscard: () => void;
  onSend: () => void;
};

export function ClipPreview({ clip, onDiscard, onSend }: Props) {
  useAnnouncement('Your recording is ready to send');

  return (
    <View style={styles.panel}>
      <RecordedClipPlayer clip={clip} />
      <View style={styles.actions}>
        <Button
          label="Discard"
          icon={TrashIcon}
          iconWeight="regular"
          variant="secondary"
          size="compact"
          onPress={onDiscard}
          style={styles.action}
        />
        <Button
          label="Send"
          icon={PaperPlaneRightIcon}
          iconWeight="fill"
          size="compact"
          onPress={onSend}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
