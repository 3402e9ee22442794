import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet, View } from 'react-native';

import type { Quote } from '../../stores/composerStore';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { ControlText } from '../common/ControlText';
import { IconButton } from '../common/IconButton';

type Props = {
  quote: Quote;
  onCancel: () => void;
};

export function ReplyBar({ quote, onCancel }: Props) {
  return (
    <View style={styles.bar}>
      <View style={styles.text}>
        <ControlText variant="captionStrong">Replying to @{quote.handle}</ControlText>
        <ControlText variant="caption" color="textSecondary">
          {quote.preview}
        </ControlText>
      </View>
      <IconButton icon={XIcon} size={18} accessibilityLabel="Cancel reply" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.accentMuted,
  },
  text: { flex: 1 },
});
